import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SwipeableRow } from '../../components/SwipeableRow';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import type { Favourite } from '../../domain/favourites/favourite';
import { formatTargetLabel } from '../../domain/favourites/favouriteTarget';
import { useLastAmountFormatter } from './useLastAmountFormatter';

interface FavouriteListProps {
  favourites: Favourite[];
  onPay: (favourite: Favourite) => void;
  onEdit: (favourite: Favourite) => void;
  onDelete: (favourite: Favourite) => void;
}

export function FavouriteList({
  favourites,
  onPay,
  onEdit,
  onDelete,
}: FavouriteListProps): ReactNode {
  const formatLastAmount = useLastAmountFormatter();
  return (
    <FlashList
      data={favourites}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <SwipeableRow
          // A recycled row must not inherit another row's open actions.
          key={item.id}
          title={item.name}
          subtitle={formatTargetLabel(item.target)}
          amount={formatLastAmount(item)}
          hasDivider={index < favourites.length - 1}
          onPress={() => onPay(item)}
          actions={[
            { label: 'Edit', onPress: () => onEdit(item) },
            { label: 'Delete', variant: 'danger', onPress: () => onDelete(item) },
          ]}
        />
      )}
      ListFooterComponent={
        <Text variant="caption" color="textMuted" align="center" style={styles.hint}>
          Swipe left to edit or delete.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.gutter },
});
