import {observer} from 'mobx-react-lite';

import {AlertBanner} from '../../../components/AlertBanner/AlertBanner';
import {ListSkeleton} from '../../../components/ListSkeleton/ListSkeleton';
import {ScreenScrollView} from '../../../components/ScreenScrollView/ScreenScrollView';
import {strings} from '../../../constants/strings';
import {ColumnList} from './ColumnList';
import {EncodingCheck} from './EncodingCheck';
import {FileCard} from './FileCard';
import {PreviewRowList} from './PreviewRowList';
import {ProblemList} from './ProblemList';

const {preview} = strings.spreadsheets;

export const ImportPreview = observer(function ImportPreview({
  store,
  isDisabled,
}) {
  const {resource, report, isLoading, skipInvalidRows} = store;
  const checkedReport = isLoading ? null : report;
  const hasRowResults = checkedReport?.hasColumnErrors === false;

  return (
    <ScreenScrollView>
      <FileCard
        fileName={store.fileName}
        report={checkedReport}
        isDisabled={isDisabled}
        onChange={() => store.chooseFile()}
      />
      {report?.encodingCheck && (
        <EncodingCheck
          encoding={store.assignedEncoding ?? report.encodingCheck.encoding}
          sampleText={checkedReport?.encodingCheck.sampleText}
          isDisabled={isDisabled}
          onAssign={store.assignEncoding}
        />
      )}
      {checkedReport?.hasColumnErrors && (
        <AlertBanner
          tone="warning"
          title={preview.columnProblemTitle}
          message={report.errors.map(error => `${error.message}.`).join('\n')}
        />
      )}
      {report && (
        <ColumnList
          resource={resource}
          columns={report.columnFields}
          isDisabled={isDisabled}
          onAssign={store.assignColumn}
        />
      )}
      {isLoading && <ListSkeleton variant="rows" rowCount={4} />}
      {hasRowResults && report.invalidCount > 0 && (
        <ProblemList
          report={report}
          title={preview.problems(report.invalidCount)}
          detail={
            skipInvalidRows ? preview.skipped(report.invalidCount) : undefined
          }
        />
      )}
      {hasRowResults && report.previewRows.length > 0 && (
        <PreviewRowList resource={resource} rows={report.previewRows} />
      )}
    </ScreenScrollView>
  );
});
