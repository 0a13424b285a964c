import { buildInvitePath, formatInviteCode } from '@diario/core/rules/invite-codes';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useServices } from '../../data/contexts';
import { useShareText } from '../../data/use-share-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { radii } from '../../ui/theme';
import { useToast } from '../../ui/use-toast';
import { StaffGuard } from '../panel/staff-guard';
import { formatInviteMessage, renderInvitePoster, renderQrCode } from './invite-poster';
import type { MyAcademy } from './use-my-academies';

const TITLE = 'Convidar alunos';
const QR_CODE_SIZE = 232;

function InviteDetails({ academy: { name, inviteCode = '' } }: { academy: MyAcademy }) {
  const { serverUrl, printHtml } = useServices();
  const shareText = useShareText();
  const showToast = useToast();
  const invite = { academyName: name, inviteCode, url: serverUrl + buildInvitePath(inviteCode) };

  async function printPoster() {
    try {
      await printHtml(renderInvitePoster(invite));
    } catch {
      showToast('Não foi possível imprimir. Tente de novo.');
    }
  }

  const footer = (
    <>
      <Button label="Imprimir QR code" variant="tinted" icon={Printer} onPress={printPoster} />
      <Button
        label="Compartilhar link"
        icon={Share2}
        onPress={() => shareText(formatInviteMessage(invite))}
      />
    </>
  );
  return (
    <Screen title={TITLE} subtitle={name} back footer={footer}>
      <Card align="center">
        <View accessible role="img" aria-label="QR code do convite" style={styles.qrCode}>
          <SvgXml xml={renderQrCode(invite.url)} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
        </View>
        <Column align="center">
          <Text variant="caption" tone="muted">
            Código de convite
          </Text>
          <Text variant="largeTitle" align="center" selectable>
            {formatInviteCode(inviteCode)}
          </Text>
        </Column>
        <Text variant="caption" tone="muted" align="center" selectable style={styles.url}>
          {invite.url}
        </Text>
      </Card>
      <Text tone="muted" align="center">
        Quem usa o convite só entra depois que um professor aprova o pedido em Membros.
      </Text>
    </Screen>
  );
}

export function ShareInviteScreen() {
  return <StaffGuard title={TITLE}>{(academy) => <InviteDetails academy={academy} />}</StaffGuard>;
}

const styles = StyleSheet.create({
  qrCode: { borderRadius: radii.md, overflow: 'hidden' },
  url: { alignSelf: 'stretch' },
});
