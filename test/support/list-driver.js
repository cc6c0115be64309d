import { act, screen } from '@testing-library/react-native';

const findList = () => screen.root.find((node) => node.props.onEndReachedThreshold && node.props.data);

/** Returns every item of the screen's PagedList, including those that are not mounted. */
export function getListItems() {
  return findList().props.data;
}

/** Reports that the screen's PagedList has scrolled to its end. */
export async function scrollToListEnd() {
  await act(async () => findList().props.onEndReached());
}
