import { yupResolver } from '@hookform/resolvers/yup';
import { useIsFocused, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/ToastProvider';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { FavouriteFields } from '../../domain/favourites/favourite';
import { useFavourites, useSaveFavourite } from '../../hooks/useFavourites';
import type { SheetScreenProps } from '../../navigation/routes';
import { INPUT_ERROR_MESSAGES } from '../shared/describePaymentError';
import { PaymentCodeField } from '../shared/PaymentCodeField';
import { SheetPage } from '../shared/SheetPage';
import { DiscardChangesPage } from './DiscardChangesPage';
import { buildFavouriteFormSchema } from './favouriteFormSchema';

export function FavouriteEditorScreen({
  navigation,
  route,
}: SheetScreenProps<'FavouriteEditor'>): ReactNode {
  const { favouriteId, target = '' } = route.params ?? {};
  const { config } = useDependencies();
  const { showToast } = useToast();
  const { data: favourites = [] } = useFavourites();
  const favourite = favourites.find(({ id }) => id === favouriteId);
  const otherFavourites = favourites.filter(({ id }) => id !== favouriteId);
  const saving = useSaveFavourite(favouriteId);
  const { control, formState, handleSubmit, setError, setFocus, setValue } =
    useForm<FavouriteFields>({
      values: { name: favourite?.name ?? '', target: favourite?.target ?? target },
      resolver: yupResolver(buildFavouriteFormSchema(config.network, otherFavourites)),
    });
  const isSaving = formState.isSubmitting || saving.isPending || saving.isSuccess;
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  // Beneath the Confirm screen of a payment link, the editor must not block the payment's result.
  usePreventRemove(formState.isDirty && !isSaving && isFocused, ({ data: { action } }) =>
    setBlockedAction(blockedAction ? undefined : action),
  );
  useEffect(() => {
    if (!saving.isSuccess) return;
    showToast('Favourite saved');
    navigation.goBack();
  }, [saving.isSuccess, navigation, showToast]);

  function rejectRecoveryPhrase(): void {
    setValue('target', '');
    setError('target', { message: INPUT_ERROR_MESSAGES.recovery_phrase });
  }

  function submitForm(): void {
    if (!isSaving) void handleSubmit((fields) => saving.mutate(fields))();
  }

  if (blockedAction) {
    return (
      <DiscardChangesPage
        onKeepEditing={() => setBlockedAction(undefined)}
        onDiscard={() => navigation.dispatch(blockedAction)}
      />
    );
  }
  return (
    <SheetPage
      title={favouriteId ? 'Edit Favourite' : 'New Favourite'}
      layout="form"
      footer={<Button label="Save" busy={isSaving} onPress={submitForm} />}
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Name"
            value={field.value}
            error={fieldState.error?.message}
            autoFocus={!favouriteId}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={field.onChange}
            onSubmitEditing={() => setFocus('target')}
          />
        )}
      />
      <Controller
        control={control}
        name="target"
        render={({ field, fieldState }) => (
          <PaymentCodeField
            ref={field.ref}
            label="Lightning address"
            placeholder="name@example.com"
            hint="A Spark address or a reusable payment code works too."
            value={field.value}
            error={fieldState.error?.message}
            returnKeyType="done"
            onChangeText={field.onChange}
            onRecoveryPhrase={rejectRecoveryPhrase}
            onSubmitEditing={submitForm}
          />
        )}
      />
      {saving.isError && (
        <Banner
          variant="danger"
          lead="Couldn't save to this phone."
          message="Free up some space and try again."
        />
      )}
    </SheetPage>
  );
}
