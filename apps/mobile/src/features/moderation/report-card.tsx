import { commentRoutes } from '@diario/core/api/comments';
import {
  REPORT_REASON_LABELS,
  reportRoutes,
  type ReportedContent,
} from '@diario/core/api/moderation';
import { postRoutes } from '@diario/core/api/posts';
import { formatCount } from '@diario/core/rules/format';
import { useOnlineAction } from '../../data/use-online-action';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useUndoableDelete } from '../sync-status/use-undoable-delete';
import { Byline } from '../wall/byline';
import { PostBody } from '../wall/post-body';
import { useOpenPost } from '../wall/use-open-post';

export function ReportCard({ report }: { report: ReportedContent }) {
  const { id, post, comment, reasons, reportCount } = report;
  const runAction = useOnlineAction();
  const deleteWithUndo = useUndoableDelete();
  const openPost = useOpenPost();

  const keepContent = () =>
    runAction(reportRoutes.dismiss, { id }, { successMessage: 'Denúncia encerrada.' });
  const deleteContent = () =>
    comment
      ? deleteWithUndo(commentRoutes.remove, { id: comment.id }, 'Comentário excluído.')
      : deleteWithUndo(postRoutes.remove, { id: post.id }, 'Publicação excluída.');

  return (
    <Card role="article">
      <Byline
        person={(comment ?? post).author}
        caption={`${comment ? 'Comentário' : 'Publicação'} · ${formatCount(reportCount, 'denúncia')}`}
      />
      {comment ? <Text>{comment.text}</Text> : <PostBody post={post} isPreview />}
      <Row wrap>
        {reasons.map((reason) => (
          <Badge key={reason} label={REPORT_REASON_LABELS[reason]} tone="muted" />
        ))}
      </Row>
      <Row wrap>
        <Row style={{ flexGrow: 1 }}>
          <Button label="Abrir" variant="plain" onPress={() => openPost(post)} />
        </Row>
        <Button label="Manter" variant="tinted" compact onPress={keepContent} />
        <Button label="Excluir" variant="danger" compact onPress={deleteContent} />
      </Row>
    </Card>
  );
}
