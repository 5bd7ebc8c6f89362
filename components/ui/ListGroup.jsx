import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeContext';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

/** A card of rows with dividers between them. `variant` is that of Card. */
export function ListGroup({ label, footer, variant, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.group}>
      {Boolean(label) && <SectionLabel label={label} />}
      <Card variant={variant} isPadded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {Boolean(footer) && (
        <Text variant="footnote" color="muted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

function createStyles({ colors }) {
  return {
    group: { gap: SPACING.sm },
    divider: { height: 1, marginLeft: SPACING.lg, backgroundColor: colors.divider },
    footer: { paddingHorizontal: SPACING.xs },
  };
}
