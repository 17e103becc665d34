import { useState } from 'react';

import { useFieldSchemas, useTranslation } from '../../i18n';
import { Button } from '../buttons/Button';
import { TextField } from '../fields/TextField';
import { Row } from '../layout/Flex';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

interface ReasonSheetProps extends Omit<ConfirmSheetProps, 'onConfirm' | 'children'> {
  /** Receives the trimmed reason, 1 to 300 characters long. */
  onConfirm: (reason: string) => unknown;
  /** Common reasons that fill the field with one tap. */
  suggestions?: string[];
}

/** A ConfirmSheet with a required reason. The field is empty each time the sheet opens. */
export function ReasonSheet(props: ReasonSheetProps) {
  return props.isVisible ? <VisibleReasonSheet {...props} /> : null;
}

function VisibleReasonSheet({
  onConfirm,
  suggestions,
  isDestructive = true,
  ...sheetProps
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = useFieldSchemas().reason().safeParse(text);
  const errorMessage = text.trim()
    ? result.error?.issues[0]?.message
    : t('components.reason.required');

  function submitReason() {
    setIsSubmitted(true);
    if (result.success) onConfirm(result.data);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDirty={text.trim() !== ''}
      isDestructive={isDestructive}
      onConfirm={submitReason}
    >
      <TextField
        label={t('components.reason.label')}
        value={text}
        onChange={setText}
        error={isSubmitted ? errorMessage : undefined}
        multiline
      />
      {suggestions && (
        <Row wrap style={{ rowGap: 0 }}>
          {suggestions.map((suggestion) => (
            <Button
              key={suggestion}
              label={suggestion}
              variant="secondary"
              size="small"
              onPress={() => setText(suggestion)}
            />
          ))}
        </Row>
      )}
    </ConfirmSheet>
  );
}
