import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ButtonRowProps {
  children: ReactNode;
  /** `last` gives the spare width to the final, main action. */
  stretch?: 'all' | 'last';
}

/** Lays buttons side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children, stretch = 'all' }: ButtonRowProps): ReactElement {
  const buttons = Children.toArray(children);
  const leadingStyle = stretch === 'all' ? styles.equal : styles.leading;
  const lastStyle = stretch === 'all' ? styles.equal : styles.main;

  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View key={index} style={index === buttons.length - 1 ? lastStyle : leadingStyle}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  equal: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  // A leading button grows only when it has a line to itself.
  leading: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 1000, minWidth: '50%', maxWidth: '100%' },
});
