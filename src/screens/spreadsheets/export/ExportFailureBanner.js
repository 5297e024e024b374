import {AlertBanner} from '../../../components/AlertBanner/AlertBanner';
import {strings} from '../../../constants/strings';
import {describeError} from '../../../utils/describeError';

const text = strings.spreadsheets.export;

export function ExportFailureBanner({error, onUseCsv}) {
  return error.code === 'xlsx_too_large' ? (
    <AlertBanner
      tone="warning"
      title={text.tooLargeTitle}
      message={text.tooLargeMessage(error.details.rowCount)}
      actionLabel={text.useCsv}
      onAction={onUseCsv}
    />
  ) : (
    <AlertBanner
      tone="error"
      title={text.failedTitle}
      message={describeError(error)}
    />
  );
}
