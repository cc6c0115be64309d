import { FixedText } from '@/components/ui/fixed-text';

/** Text whose center is at (x, y) in screen points. It takes FixedText's props. */
export function ChartLabel({ x, y, width, fontSize, ...props }) {
  return (
    <FixedText
      fontSize={fontSize}
      style={{ position: 'absolute', left: x - width / 2, top: y - fontSize * 0.65, width }}
      {...props}
    />
  );
}
