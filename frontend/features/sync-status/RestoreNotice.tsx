import { countOf } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import type { LostRows } from '@/sync/restore-records';
import { usePutBack } from '@/sync/status-hooks';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';
import { ErrorText, Text } from '@/ui/Text';

const RESTORED = 'The server was restored from a backup';
const MOST_NAMES_SHOWN = 30;

export function RestoreNotice({ lost }: { lost: LostRows }) {
  const { isReady, names, putBack, dismiss } = usePutBack(lost);
  const [reviewing, setReviewing] = useState(false);
  const [problem, setProblem] = useState<string>();

  if (!isReady) return null;
  if (names.length === 0) {
    return (
      <Notice icon="time-outline" message={`${RESTORED}. What was deleted since may be back.`}>
        <IconButton icon="close" label="Dismiss" onPress={dismiss} />
      </Notice>
    );
  }
  const more = names.length - MOST_NAMES_SHOWN;
  return (
    <Notice
      danger
      icon="time-outline"
      message={`${RESTORED}. This device has ${countOf(names.length, 'newer change')}.`}
    >
      <Button variant="link" label="Review" onPress={() => setReviewing(true)} />
      {reviewing && (
        <Dialog title="Put these back?" onDismiss={() => setReviewing(false)}>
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
