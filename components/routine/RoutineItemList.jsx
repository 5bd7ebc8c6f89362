import { useMemo } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { SPACING } from '../../constants/tokens';
import { useOverlay } from '../../context/OverlayContext';
import { RoutineItemRow } from './RoutineItemRow';
import { RoutineItemSheet } from './RoutineItemSheet';

const MOVES = [
  { label: 'Move up', offset: -1 },
  { label: 'Move down', offset: 1 },
];

/** `onUpdate` receives a function from the current items to the new ones. */
export function RoutineItemList({ ref, items, onUpdate, header, footer }) {
  const { openSheet } = useOverlay();
  // Only vertical movement drags, which leaves the swipe back to the navigator.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]), []);

  function moveItem({ from, to }) {
    onUpdate((currentItems) => reorderItems(currentItems, from, to));
    AccessibilityInfo.announceForAccessibility(`Moved to position ${to + 1} of ${items.length}`);
  }

  function listMoves(index) {
    return MOVES.filter(({ offset }) => items[index + offset]).map(({ label, offset }) => ({
      label,
      onPress: () => moveItem({ from: index, to: index + offset }),
    }));
  }

  function editItem(item, index) {
    const isEditedItem = ({ exerciseId }) => exerciseId === item.exerciseId;
    openSheet(RoutineItemSheet, {
      item,
      moves: listMoves(index),
      onChange: (editedItem) =>
        onUpdate((currentItems) =>
          currentItems.map((other) => (isEditedItem(other) ? editedItem : other)),
        ),
      onRemove: () =>
        onUpdate((currentItems) => currentItems.filter((other) => !isEditedItem(other))),
    });
  }

  return (
    <ReorderableList
      ref={ref}
      data={items}
      keyExtractor={(item) => item.exerciseId}
      renderItem={({ item, index }) => (
        <RoutineItemRow
          item={item}
          moves={listMoves(index)}
          onPress={() => editItem(item, index)}
        />
      )}
      onReorder={moveItem}
      panGesture={panGesture}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
