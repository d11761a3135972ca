import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { useWalletServices } from '../contexts/WalletServicesContext';
import type { Favourite, FavouriteFields } from '../domain/favourites/favourite';
import type { Money } from '../domain/money/money';
import type { FavouriteList, FavouriteService } from '../services/favourites/favouriteService';

const FAVOURITES_QUERY_KEY = ['favourites'];

type FavouriteMutation<Variables> = UseMutationResult<void, Error, Variables>;

function useFavouriteList<Field extends keyof FavouriteList>(
  field: Field,
): UseQueryResult<FavouriteList[Field]> {
  const { favourites } = useWalletServices();
  return useQuery({
    queryKey: FAVOURITES_QUERY_KEY,
    queryFn: () => favourites.listFavourites(),
    select: (list) => list[field],
    staleTime: Infinity,
  });
}

function useFavouriteMutation<Variables>(
  writeChange: (service: FavouriteService, variables: Variables) => Promise<void>,
): FavouriteMutation<Variables> {
  const { favourites } = useWalletServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => writeChange(favourites, variables),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FAVOURITES_QUERY_KEY }),
  });
}

export function useFavourites(): UseQueryResult<Favourite[]> {
  return useFavouriteList('favourites');
}

export function useDamagedFavouriteCount(): number {
  return useFavouriteList('damagedRecordCount').data ?? 0;
}

/** Adds a Favourite if `id` is unset: one, however often the caller saves. */
export function useSaveFavourite(id: string | undefined): FavouriteMutation<FavouriteFields> {
  const [newId] = useState(() => generateUuid());
  return useFavouriteMutation((service, fields) => service.saveFavourite(id ?? newId, fields));
}

export function useRemoveFavourite(): FavouriteMutation<Favourite> {
  return useFavouriteMutation((service, { id }) => service.removeFavourite(id));
}

export function useRestoreFavourite(): FavouriteMutation<Favourite> {
  return useFavouriteMutation((service, favourite) => service.restoreFavourite(favourite));
}

export function useRecordFavouritePayment(): FavouriteMutation<{ target: string; amount: Money }> {
  return useFavouriteMutation((service, { target, amount }) =>
    service.recordPayment(target, amount),
  );
}
