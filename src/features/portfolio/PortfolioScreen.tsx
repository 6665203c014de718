import FileArchive from 'lucide-react-native/icons/file-archive';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openCreditForm } from '@/components/navigation/openCreditForm';
import { NoPersonState } from '@/components/NoPersonState';
import { PersonSwitcher } from '@/components/PersonSwitcher';
import { EmptyState } from '@/components/ui/EmptyState';
import { SelectField } from '@/components/ui/SelectField';
import { StackScreen } from '@/components/ui/StackScreen';
import { useActivePerson } from '@/data/account/useActivePerson';
import { usePersonCollection } from '@/data/records/useCollection';
import { useSpecialtyName } from '@/data/specialties/useSpecialties';
import { useToday } from '@/data/useToday';
import type { Person } from '@/domain/models';
import { buildPortfolio, listPortfolioPeriods, type PortfolioPeriod } from '@/domain/portfolio';
import { useLanguage } from '@/lib/i18n/useLanguage';

import { ArchiveContents } from './ArchiveContents';
import { type DocumentContext, PORTFOLIO_NAMESPACES } from './exportContext';
import { ExportFooter } from './ExportFooter';
import { ExportWarnings } from './ExportWarnings';
import { describePeriod } from './portfolioLabels';
import { PortfolioPreview } from './PortfolioPreview';
import { usePortfolioExport } from './usePortfolioExport';

export function PortfolioScreen(): ReactElement {
  const { t } = useTranslation('portfolio');
  const person = useActivePerson();

  if (!person) {
    return (
      <StackScreen title={t('title')}>
        <NoPersonState />
      </StackScreen>
    );
  }

  return <PersonPortfolio key={person.id} person={person} />;
}

function PersonPortfolio({ person }: { person: Person }): ReactElement {
  const today = useToday();
  const periods = useMemo(() => listPortfolioPeriods(person, today), [person, today]);
  const [periodId, setPeriodId] = useState<string>();
  const period = periods.find(({ id }) => id === periodId) ?? periods[0];

  const context = useDocumentContext(person, period);
  const portfolioExport = usePortfolioExport(context);
  const { portfolio, t } = context;
  const isEmpty = portfolio.entries.length === 0 && portfolio.education.length === 0;

  function selectPeriod(id: string): void {
    portfolioExport.resetExport();
    setPeriodId(id);
  }

  return (
    <StackScreen
      title={t('title')}
      subtitle={person.displayLabel}
      footer={!isEmpty && <ExportFooter portfolioExport={portfolioExport} />}
    >
      <ExportWarnings context={context} missingFiles={portfolioExport.missingFiles} />
      <PersonSwitcher />
      <SelectField
        label={t('period')}
        options={periods.map((item) => ({ value: item.id, ...describePeriod(context, item) }))}
        value={period.id}
        onChange={selectPeriod}
      />
      {isEmpty ? (
        <EmptyState
          icon={FileArchive}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('points:emptyCycle.action'),
            icon: Plus,
            onPress: () => openCreditForm(person.id),
          }}
        />
      ) : (
        <>
          <PortfolioPreview context={context} />
          <ArchiveContents portfolio={portfolio} />
        </>
      )}
    </StackScreen>
  );
}

function useDocumentContext(person: Person, period: PortfolioPeriod): DocumentContext {
  const { t } = useTranslation(PORTFOLIO_NAMESPACES);
  const language = useLanguage();
  const today = useToday();
  const getSpecialtyName = useSpecialtyName();
  const entries = usePersonCollection('credits', person.id).records;
  const education = usePersonCollection('education', person.id).records;
  const portfolio = useMemo(
    () => buildPortfolio(person, period, { entries, education }),
    [person, period, entries, education],
  );

  return { portfolio, specialtyName: getSpecialtyName(person.specialtyId), today, language, t };
}
