import type { ServerSettings } from '@mailsearch/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DiscardSheet } from '@/components/DiscardSheet';
import { FormInput } from '@/components/FormInput';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SecretInput } from '@/components/SecretInput';
import { SwitchRow } from '@/components/SwitchRow';
import { useServerForm } from './use-server-form';

const AS_EDIT = { shouldDirty: true };

export function ServerFormView({ saved }: { saved: ServerSettings }): ReactElement {
  const { t } = useTranslation();
  const { api, values, guard, running, outcome, test, save } = useServerForm(saved);
  const keepsSecret = saved.hasSecret && !values.removeSecret;

  const footer = (
    <>
      {outcome?.failure && <Banner tone="danger" message={outcome.failure} />}
      {outcome?.failure === null && <Banner icon={CircleCheck} message={t('server.reached')} />}
      <Button label={t('server.save')} busy={running === 'save'} onPress={save} testID="save" />
    </>
  );
  return (
    <Screen title={t('server.title')} footer={footer}>
      <Banner tone="warning" title={t('server.warning.title')} message={t('server.warning.body')} />
      <RowGroup>
        <SwitchRow
          icon={Server}
          title={t('server.enabled')}
          description={t('server.enabledDescription')}
          value={values.enabled}
          onValueChange={(enabled) => api.setValue('enabled', enabled, AS_EDIT)}
        />
      </RowGroup>
      <FormInput
        control={api.control}
        name="url"
        label={t('server.url')}
        hint={t('server.urlHint')}
        placeholder="https://example.com/answer"
        inputMode="url"
        returnKeyType="next"
        onSubmitEditing={() => api.setFocus('secret')}
      />
      <SecretInput
        control={api.control}
        name="secret"
        label={t('server.secret')}
        hint={t(keepsSecret ? 'server.secretKept' : 'server.secretHint')}
        onPaste={(text) => api.setValue('secret', text, { ...AS_EDIT, shouldValidate: true })}
      />
      {saved.hasSecret && (
        <RowGroup>
          <SwitchRow
            icon={KeyRound}
            title={t('server.removeSecret')}
            value={values.removeSecret}
            onValueChange={(remove) => {
              api.setValue('removeSecret', remove, AS_EDIT);
              api.clearErrors('secret');
            }}
          />
        </RowGroup>
      )}
      <Button
        variant="secondary"
        label={t('server.test')}
        busy={running === 'test'}
        onPress={test}
        testID="test-server"
      />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
