import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { useToast } from '../../components/ToastProvider';
import type { Favourite } from '../../domain/favourites/favourite';
import { useDamagedRecordsNotice } from '../../hooks/useDamagedRecordsNotice';
import { useFavourites, useRemoveFavourite, useRestoreFavourite } from '../../hooks/useFavourites';
import type { SheetScreenProps } from '../../navigation/routes';
import { SheetPage } from '../shared/SheetPage';
import { FavouriteList } from './FavouriteList';

function ListPlaceholder(): ReactNode {
  const { isPending, isError, refetch } = useFavourites();
  if (isPending) return <ListSkeleton label="Loading Favourites" />;
  return (
    <CenteredContent>
      {isError ? (
        <EmptyState
          icon="alert-circle"
          title="Couldn't load your Favourites"
          message="They are still saved on this phone."
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      ) : (
        <EmptyState
          icon="star"
          title="No Favourites yet"
          message="Save the people and places you pay often, then pay them in two taps."
        />
      )}
    </CenteredContent>
  );
}

export function FavouritesScreen({ navigation }: SheetScreenProps<'Favourites'>): ReactNode {
  const { data: favourites = [] } = useFavourites();
  const damageNotice = useDamagedRecordsNotice('favourites');
  const removal = useRemoveFavourite();
  const restoration = useRestoreFavourite();
  const { showToast } = useToast();

  function reportFailure(): void {
    showToast("Couldn't save that change. Try again.", 'danger');
  }

  function undoRemoval(favourite: Favourite): void {
    restoration.mutate(favourite, { onSuccess: removal.reset, onError: reportFailure });
  }

  const footer = (
    <>
      {damageNotice.isVisible && (
        <Banner
          variant="warning"
          lead="Some Favourites can't be read."
          message="Your money isn't affected. Add the missing ones again."
          onDismiss={damageNotice.dismissNotice}
        />
      )}
      {removal.isSuccess && (
        <Banner
          icon="trash-2"
          message={`Deleted ${removal.variables.name}`}
          action={{ label: 'Undo', onPress: () => undoRemoval(removal.variables) }}
        />
      )}
      <Button
        variant="outline"
        icon="plus"
        label="Add Favourite"
        onPress={() => navigation.navigate('FavouriteEditor')}
      />
    </>
  );

  return (
    <SheetPage
      title="Favourites"
      layout={favourites.length > 0 ? 'fill' : 'scroll'}
      footer={footer}
    >
      {favourites.length > 0 ? (
        <FavouriteList
          favourites={favourites}
          onPay={({ id, target }) =>
            navigation.navigate('Confirm', { text: target, favouriteId: id })
          }
          onEdit={({ id }) => navigation.navigate('FavouriteEditor', { favouriteId: id })}
          onDelete={(favourite) => removal.mutate(favourite, { onError: reportFailure })}
        />
      ) : (
        <ListPlaceholder />
      )}
    </SheetPage>
  );
}
