import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COMMON_SERVICES, QUESTIONS, type Service } from '@/constants/services';
import { leiWords } from '@/domain/applications/priceWords';
import { knownChoice, questionsOf, servicesIn, type Need } from '@/domain/services/choice';
import { questionWords, withService } from '@/domain/services/words';
import { useRecord } from '@/hooks/storage/useList';
import { useLanguage } from '@/lib/accounts/language';
import { Chip } from '../ui/Chip';
import { ChipChoice } from '../ui/forms/ChipChoice';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ServiceSheet } from './ServiceSheet';

type ServiceFieldProps = { need: Need; onChange(need: Partial<Need>): void };

/** The likeliest services in view and the rest one tap away. */
export function ServiceField({ need, onChange }: ServiceFieldProps): ReactElement {
  const { category, service } = need;
  const { t } = useTranslation();
  const language = useLanguage();
  const [isBrowsing, setIsBrowsing] = useState(false);
  const shown =
    !category || (service && COMMON_SERVICES.includes(service)) ? COMMON_SERVICES : servicesIn([category]);
  const choose = (chosen: Service): void => {
    setIsBrowsing(false);
    onChange(withService(need, chosen, language));
  };
  return (
    <Row wrap>
      {shown.map((one) => (
        <Chip
          key={one}
          role="radio"
          label={t(`services.names.${one}.label`)}
          selected={one === service}
          onPress={() => choose(one)}
        />
      ))}
      <Chip
        role="button"
        icon="grid"
        label={t('services.all')}
        selected={false}
        onPress={() => setIsBrowsing(true)}
      />
      {isBrowsing && (
        <ServiceSheet
          chosen={service}
          onChoose={choose}
          onClear={() => {
            setIsBrowsing(false);
            onChange(knownChoice({}));
          }}
          onClose={() => setIsBrowsing(false)}
        />
      )}
    </Row>
  );
}

/** What the chosen service usually costs, and its few questions. */
export function ServiceQuestions({
  need: { service, answers = {} },
  onChange,
}: ServiceFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const usual = useRecord('usualPrices', service ?? null).data;
  return (
    <>
      {usual && (
        <Notice
          tone="info"
          icon="tag"
          title={t('prices.usual.title', { lei: leiWords([usual.minLei, usual.maxLei], language) })}
          message={t('prices.usual.source', { count: usual.jobs })}
        />
      )}
      {questionsOf(service).map((question) => {
        const words = questionWords(question, language);
        return (
          <ChipChoice<string>
            key={question}
            label={words.label}
            options={QUESTIONS[question].map((value) => ({ value, label: words.answers[value] ?? value }))}
            value={answers[question]}
            onChange={(answer) =>
              onChange(knownChoice({ service, answers: { ...answers, [question]: answer } }))
            }
          />
        );
      })}
    </>
  );
}
