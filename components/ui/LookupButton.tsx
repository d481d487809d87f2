import type { ReactElement } from 'react';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Lookup } from '@/hooks/use-lookup';
import { Button, type ButtonProps } from './Button';
import { OfflineNotice } from './OfflineNotice';

interface LookupButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  lookup: Lookup<unknown>;
}

/** Submits the look-up's text. Offline it is disabled, with the reason. */
export function LookupButton({ lookup, ...buttonProps }: LookupButtonProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <OfflineNotice />}
      <Button
        {...buttonProps}
        icon="search"
        onPress={() => lookup.submitNumber(lookup.text)}
        isPending={lookup.query?.isFetching}
        isDisabled={!isOnline}
      />
    </>
  );
}
