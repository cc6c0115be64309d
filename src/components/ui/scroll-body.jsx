import { ScrollView } from 'react-native';
import { useScrollProps } from './use-scroll-props';

/** The scrolling body of a screen whose content is short. */
export function ScrollBody({ onRefresh, ...props }) {
  return <ScrollView {...useScrollProps(onRefresh)} {...props} />;
}
