import { countOf } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { useHousehold } from '@/sync/hooks';
import type { LostRows } from '@/sync/restore-records';
import { usePutBack, useRestoreLoss, type RestoreLoss } from '@/sync/status-hooks';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';
import { ErrorText, Text } from '@/ui/Text';

const MOST_NAMES_SHOWN = 30;

const whatHappened = ({ lostHousehold }: LostRows) =>
  `The server was restored from a backup${lostHousehold ? ` made before you were in ${lostHousehold}` : ''}.`;

/** For the screens that are shown while no household is active. */
export function LostHouseholdNotice() {
  const loss = useRestoreLoss();
  if (!loss) return null;
  const message = `${whatHappened(loss.lost)} This device has kept what it held. Open, join or create a household to put that back.`;
  return <Notice icon="time-outline" message={message} />;
}

export function RestoreNotice({ lost, dismiss }: RestoreLoss) {
  const household = useHousehold();
  const { isReady, names, putBack } = usePutBack({ lost, dismiss });
  const [reviewing, setReviewing] = useState(false);
  const [problem, setProblem] = useState<string>();

  if (!isReady) return null;
  if (names.length === 0) {
    return (
      <Notice icon="time-outline" message={`${whatHappened(lost)} What was deleted since may be back.`}>
        <IconButton icon="close" label="Dismiss" onPress={dismiss} />
      </Notice>
    );
  }
  const more = names.length - MOST_NAMES_SHOWN;
  return (
    <Notice
      danger
      icon="time-outline"
      message={`${whatHappened(lost)} This device has ${countOf(names.length, 'newer change')}.`}
    >
      <Button variant="link" label="Review" onPress={() => setReviewing(true)} />
      {reviewing && (
        <Dialog
          title={lost.lostHousehold ? `Put these in ${household.name}?` : 'Put these back?'}
          onDismiss={() => setReviewing(false)}
        >
          <Text>The backup lacks these, or has older versions. Photos cannot be put back.</Text>
          <Text variant="name">
            {names.slice(0, MOST_NAMES_SHOWN).join('\n')}
            {more > 0 && `\nand ${more} more`}
          </Text>
          <ErrorText>{problem}</ErrorText>
          <Button label="Put back" onPress={() => setProblem(putBack())} />
          <Button variant="danger" label="Discard them" onPress={dismiss} />
          <Button variant="link" label="Later" onPress={() => setReviewing(false)} />
        </Dialog>
      )}
    </Notice>
  );
}
