import { Button, useDialogs, type IconName } from '@components';
import { setTemplate, TEMPLATE_IDS, type SetTemplate, type TemplateId } from '@ecm/core/records';
import { useLanguage, useT } from '@i18n';

const ICONS: Record<TemplateId, IconName> = {
  invoices: 'receipt-text-outline',
  customers: 'account-tie-outline',
  suppliers: 'truck-outline',
  contracts: 'file-sign',
  employees: 'badge-account-outline',
  addressBook: 'contacts-outline',
};

export interface TemplateButtonProps {
  /** Whether the form holds input that a template would replace. */
  replaces: boolean;
  onChoose: (template: SetTemplate) => void;
}

export function TemplateButton({ replaces, onChoose }: TemplateButtonProps) {
  const t = useT();
  const language = useLanguage();
  const dialogs = useDialogs();

  async function choose() {
    const id = await dialogs.choose({
      title: t('designer.template'),
      message: t(replaces ? 'designer.templateReplaces' : 'designer.templateHint'),
      icon: 'table-plus',
      options: TEMPLATE_IDS.map(value => {
        const { name, category, administratorsOnly } = setTemplate(value, language);
        const hint = administratorsOnly ? t('designer.administratorsOnly') : category;
        return { value, label: name, hint, icon: ICONS[value] };
      }),
    });
    if (id) {
      onChoose(setTemplate(id, language));
    }
  }

  return <Button icon="table-plus" label={t('designer.template')} onPress={choose} />;
}
