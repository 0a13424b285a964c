import {
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  reportRoutes,
  type ReportReason,
} from '@diario/core/api/moderation';
import type { Person } from '@diario/core/api/profile';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { ActionSheet, MenuButton, type MenuAction } from '../../ui/action-sheet';
import { goBack } from '../../ui/go-back';
import { useRunIfFocused } from '../../ui/use-run-if-focused';
import { useBlockAction } from './use-block-action';

interface ContentMenuProps {
  label: string;
  title: string;
  content: { postId: string; commentId?: string; author: Person };
  actions: MenuAction[];
}

/** The menu of a post or comment. For someone else's, it adds reporting and blocking. */
export function ContentMenu({ content, actions, ...menu }: ContentMenuProps) {
  const { author, postId, commentId } = content;
  const { diary, userId } = useAccount();
  const { createId } = useServices();
  const reportOutcome = useOutcomeToast();
  const runIfFocused = useRunIfFocused();
  const blockAction = useBlockAction(author, commentId ? undefined : () => runIfFocused(goBack));
  const [isReporting, setIsReporting] = useState(false);

  function sendReport(reason: ReportReason) {
    const write = diary.saveWrite(reportRoutes.create, {
      id: createId(),
      postId,
      commentId,
      reason,
    });
    return reportOutcome(write, 'Denúncia registrada. Os professores vão avaliar.');
  }

  const reportAction = {
    label: 'Denunciar',
    description: 'Vai para os professores, sem o seu nome.',
    icon: Flag,
    onPress: () => setIsReporting(true),
  };
  return (
    <>
      <MenuButton
        {...menu}
        actions={author.userId === userId ? actions : [...actions, reportAction, blockAction]}
      />
      {isReporting && (
        <ActionSheet
          title="Qual é o motivo?"
          actions={REPORT_REASONS.map((reason) => ({
            label: REPORT_REASON_LABELS[reason],
            onPress: () => sendReport(reason),
          }))}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
