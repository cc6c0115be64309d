import { FixedText, getFixedLineHeight } from '@/components/ui/fixed-text';

/** Text whose center is at (x, y) in screen points. It takes FixedText's props. */
export function ChartLabel({ x, y, width, fontSize, numberOfLines = 1, ...props }) {
  return (
    <FixedText
      fontSize={fontSize}
      numberOfLines={numberOfLines}
      style={{
        position: 'absolute',
        left: x - width / 2,
        top: y - (numberOfLines * getFixedLineHeight(fontSize)) / 2,
        width,
      }}
      {...props}
    />
  );
}
