import { printAsync } from 'expo-print';

/** iOS rejects with this code when the user closes the dialog without printing. */
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED_CODE) throw error;
  }
}
