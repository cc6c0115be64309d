import { Icon } from './icon';
import { Touchable } from './touchable';

export function IconButton({ icon, label, size = 22, tone, className = '', ...props }) {
  return (
    <Touchable aria-label={label} className={`items-center justify-center ${className}`} {...props}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}
