import { KeychainError } from '@mailsearch/core';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

interface DeleteRowProps {
  title: string;
  description: string;
  question: string;
  consequence: string;
  /** If it rejects, the question stays open and says so. */
  onDelete(): Promise<void>;
  onDeleted(): void;
  testID: string;
}

/** A row that deletes something, after asking. */
export function DeleteRow({
  question,
  consequence,
  onDelete,
  onDeleted,
  ...row
}: DeleteRowProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const deletion = useMutation({
    mutationFn: onDelete,
    onSuccess() {
      setAsking(false);
      onDeleted();
    },
  });
  const failure = deletion.error instanceof KeychainError ? 'passwordsRemain' : 'deleteFailed';
  const ask = (): void => {
    deletion.reset();
    setAsking(true);
  };

  return (
    <View>
      <RowGroup>
        <Row danger icon={Trash} trailing={null} onPress={ask} {...row} />
      </RowGroup>
      <ConfirmSheet
        destructive
        visible={asking}
        title={question}
        message={consequence}
        confirmLabel={t('form.delete')}
        busy={deletion.isPending}
        error={deletion.isError ? t(`form.${failure}`) : undefined}
        onConfirm={deletion.mutate}
        onClose={() => setAsking(false)}
      />
    </View>
  );
}
