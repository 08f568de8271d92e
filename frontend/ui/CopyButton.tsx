import { useState } from 'react';
import { copyText } from '@/device/clipboard';
import { Button } from './Button';

interface Props {
  text: string;
  /** What the text is, such as "invite code". */
  kind: string;
  label?: string;
  variant?: 'link' | 'soft';
}

export function CopyButton({ text, kind, label = 'Copy', variant = 'link' }: Props) {
  const [copiedText, setCopiedText] = useState<string>();
  const copied = copiedText === text;
  return (
    <Button
      variant={variant}
      icon={copied ? 'checkmark' : 'copy-outline'}
      label={copied ? 'Copied' : label}
      spokenLabel={copied ? 'Copied' : `Copy ${kind}`}
      onPress={async () => {
        if (await copyText(text)) setCopiedText(text);
      }}
    />
  );
}
