import { Children, Fragment } from 'react';
import { View } from 'react-native';

export function Panel({ className = '', ...props }) {
  return <View className={`overflow-hidden rounded-panel bg-panel ${className}`} {...props} />;
}

function Separator() {
  return <View className="h-px bg-border" />;
}

/** A panel of a few rows, with a hairline between them. */
export function RowGroup({ children, className }) {
  return (
    <Panel className={className}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

/** One row of a virtualized list. Consecutive segments look like one RowGroup. */
export function PanelSegment({ isFirst, isLast, children }) {
  const cornerClasses = `${isFirst ? 'rounded-t-panel' : ''} ${isLast ? 'rounded-b-panel' : ''}`;
  return (
    <View className={`overflow-hidden bg-panel ${cornerClasses}`}>
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}
