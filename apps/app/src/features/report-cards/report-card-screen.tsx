import { getReportCard, printReportCards } from '@sis/contract/report-cards';
import Download from 'lucide-react-native/icons/download';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator, useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { Screen } from '../../shell/screen.tsx';
import { useSemester } from '../../shell/semester-switcher.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Row } from '../../ui/layout.tsx';
import { SelectPill } from '../../ui/select.tsx';
import { Text } from '../../ui/text.tsx';
import { DownloadButton } from '../files/download-button.tsx';
import { ReportCardView } from './report-card-view.tsx';
import { useReportCardTexts } from './texts.ts';
import { useSemesterName } from './use-terms.ts';

export function ReportCardScreen(): ReactNode {
  const t = useReportCardTexts();
  const { user } = useProfile();
  const { navigate } = useNavigator();
  const { formatDate } = useFormatters();
  const [{ studentId, semesterId }] = useScreenParams<'ReportCard'>();
  const semester = useSemester(semesterId);
  const semesterName = useSemesterName(semester);
  const cardKey = { studentId, semesterId: semester.id };
  const query = useQuery(getReportCard, cardKey);
  // Null follows the latest version.
  const [earlierVersion, setEarlierVersion] = useState<number | null>(null);

  const versions = query.data?.versions ?? [];
  const [latestCard] = versions;
  const card = versions.find(({ version }) => version === earlierVersion) ?? latestCard;
  const isClosed = semester.state === 'closed';
  const studentName = card && `${card.content.givenName} ${card.content.familyName}`;
  const versionOptions = versions.map(({ version, issueDate, reason }, index) => ({
    value: version,
    label: t('versionNumber', { version }),
    hint: joinParts(index === 0 && t('current'), formatDate(issueDate, 'numeric'), reason),
  }));

  const actions = (
    <>
      {user.role === 'admin' && (
        <Button
          variant="soft"
          label={t('reissue')}
          onPress={() => navigate('ReissueReportCard', cardKey)}
        />
      )}
      <DownloadButton
        flex={1}
        variant="solid"
        icon={Download}
        label={t('downloadExtract')}
        route={printReportCards}
        input={cardKey}
      />
    </>
  );

  return (
    <Screen
      title={t('reportCard')}
      subtitle={joinParts(studentName, card?.content.className, semesterName)}
      footer={isClosed && card && card === latestCard && actions}
    >
      <QueryView query={query}>
        {() =>
          card ? (
            <>
              {!isClosed && <Banner tone="warning" message={t('reopened')} />}
              {card !== latestCard && <Banner tone="warning" message={t('superseded')} />}
              <Row justify="space-between">
                <Text variant="caption" color="muted">
                  {joinParts(
                    t('issuedOn', { date: formatDate(card.issueDate, 'numeric') }),
                    card.reason,
                  )}
                </Text>
                {versions.length > 1 && (
                  <SelectPill
                    label={t('versions')}
                    options={versionOptions}
                    value={card.version}
                    onChange={(version) =>
                      setEarlierVersion(version === latestCard?.version ? null : version)
                    }
                  />
                )}
              </Row>
              <ReportCardView content={card.content} />
            </>
          ) : (
            <EmptyState
              icon={ScrollText}
              title={t('notIssuedTitle')}
              message={t(isClosed ? 'notEnrolledMessage' : 'notIssuedMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
