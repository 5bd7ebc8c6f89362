import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useStyles } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';

const ACTION_WIDTH = 96;

function DeleteAction() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.action}>
      <Icon name="trash" color="danger" />
    </View>
  );
}

const renderDeleteAction = () => <DeleteAction />;

/** `onDelete` resolves to whether it succeeded; if not, the row slides back. */
export function SwipeToDelete({ onDelete, children }) {
  const swipeableRef = useRef(null);

  async function deleteRow() {
    if (!(await onDelete())) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteAction}
      rightThreshold={ACTION_WIDTH * 0.75}
      overshootRight={false}
      onSwipeableWillOpen={deleteRow}
    >
      {children}
    </Swipeable>
  );
}

function createStyles({ colors }) {
  return {
    action: {
      width: ACTION_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.dangerTint,
    },
  };
}
