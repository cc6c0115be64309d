import { Pressable } from 'react-native';

/** The base of every control: a role, a 44 pt target and pressed feedback. */
export function Touchable({ role = 'button', className = '', ...props }) {
  return <Pressable role={role} className={`min-h-11 min-w-11 active:opacity-60 ${className}`} {...props} />;
}
