import { HttpError } from '../http-error';

export const service = 'postcodes';

/** `postcodes` maps each known postcode, without its space, to an ONS constituency code. */
export function createState() {
  return {
    postcodes: {
      NE461AA: 'E14001285', // Hexham
      SW1A1AA: 'E14001172', // Cities of London and Westminster
      YO17HH: 'E14001604', // York Central
      BA11LZ: 'E14001080', // Bath
      LL777TW: 'W07000112', // Ynys Môn
      JE23AB: 'L99999999', // Jersey
      IM11AA: 'M99999999', // Isle of Man
    },
  };
}

function getPostcode({ params, state }) {
  const code = state.postcodes[params.postcode.replace(/\s/g, '').toUpperCase()];
  if (!code) throw new HttpError(404, { status: 404, error: 'Postcode not found' });
  return { status: 200, result: { postcode: params.postcode, codes: { parliamentary_constituency: code } } };
}

export const routes = [{ path: '/postcodes/{postcode}', parameters: [], respond: getPostcode }];
