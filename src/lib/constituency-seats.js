import { joinDetails } from './format';
import { getPartyLabel } from './member';

/** Returns each constituency with the fields of a chamber seat, so that searchSeats and ZoomView accept it. */
export function buildConstituencySeats(constituencies) {
  return constituencies.map((constituency) => {
    const { name, member } = constituency;
    return {
      ...constituency,
      party: member?.party ?? null,
      title: name,
      subtitle: member ? joinDetails(member.name, getPartyLabel(member)) : 'Vacant',
    };
  });
}
