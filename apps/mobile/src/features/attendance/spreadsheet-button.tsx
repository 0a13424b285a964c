import {
  attendanceRoutes,
  getSpreadsheetFileName,
  SPREADSHEET_MIME_TYPE,
  type AttendanceQuery,
} from '@diario/core/api/attendance';
import Download from 'lucide-react-native/icons/download';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { useSaveDownload } from '../../data/use-save-download';
import { IconButton } from '../../ui/icon-button';

export function SpreadsheetButton({ input }: { input: AttendanceQuery }) {
  const saveDownload = useSaveDownload();
  const reportOutcome = useOutcomeToast();
  const file = { fileName: getSpreadsheetFileName(input), mimeType: SPREADSHEET_MIME_TYPE };
  return (
    <IconButton
      variant="tinted"
      icon={Download}
      label="Baixar planilha"
      onPress={() => reportOutcome(saveDownload(attendanceRoutes.getSpreadsheet, input, file))}
    />
  );
}
