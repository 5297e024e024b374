import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {View} from 'react-native';

import {ActionFooter} from '../../../components/ActionFooter/ActionFooter';
import {ListCard} from '../../../components/ListCard/ListCard';
import {RadioRow} from '../../../components/RadioRow/RadioRow';
import {ScreenContainer} from '../../../components/ScreenContainer/ScreenContainer';
import {ScreenScrollView} from '../../../components/ScreenScrollView/ScreenScrollView';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {useRemoteRecord} from '../../../hooks/useQuery';
import {useSession} from '../../../hooks/useSession';
import {getPresetRanges} from '../../../models/spreadsheets/deliveryRanges';
import {orderExportSummaryQuery} from '../../../models/spreadsheets/exportQueries';
import {DeliveryRangeFields} from './DeliveryRangeFields';
import {ExportFailureBanner} from './ExportFailureBanner';
import {ExportSummaryCard} from './ExportSummaryCard';
import {FILE_FORMATS, useFileExport} from './useFileExport';

const text = strings.spreadsheets.export;

function FormatField({value, isDisabled, onChange}) {
  return (
    <View>
      <SectionHeading title={text.format} />
      <ListCard role="radiogroup" aria-label={text.format}>
        {FILE_FORMATS.map((format, index) => (
          <RadioRow
            key={format}
            {...text.formats[format]}
            hasDivider={index > 0}
            isSelected={format === value}
            isDisabled={isDisabled}
            onPress={() => onChange(format)}
          />
        ))}
      </ListCard>
    </View>
  );
}

export const OrderExportScreen = observer(function OrderExportScreen() {
  const session = useSession();
  const presetRanges = getPresetRanges(session.getToday());
  const [range, setRange] = useState(presetRanges.thisMonth);
  const [format, setFormat] = useState('xlsx');
  const summaryStore = useRemoteRecord(orderExportSummaryQuery, range);
  const {exportFile, runningFormat, error, clearError} = useFileExport({
    resource: 'orders',
    baseName: `delivered-orders-${range.startDate}-to-${range.endDate}`,
    query: range,
  });
  const summary = summaryStore.isCurrent ? summaryStore.data : null;
  const isExporting = runningFormat !== null;

  function changeRange(nextRange) {
    clearError();
    setRange(nextRange);
  }

  function changeFormat(nextFormat) {
    clearError();
    setFormat(nextFormat);
  }

  function exportAsCsv() {
    setFormat('csv');
    exportFile('csv');
  }

  const footer = (
    <ActionFooter
      summary={
        error && <ExportFailureBanner error={error} onUseCsv={exportAsCsv} />
      }>
      <ThemedButton
        icon="tray-arrow-up"
        label={text.confirm}
        isLoading={isExporting}
        isDisabled={session.isOffline || summary?.orderCount === 0}
        onPress={() => exportFile(format)}
      />
    </ActionFooter>
  );

  return (
    <ScreenContainer
      title={text.ordersTitle}
      subtitle={text.ordersSubtitle}
      footer={footer}>
      <ScreenScrollView store={summaryStore}>
        <ExportSummaryCard
          summary={summary}
          isLoading={summaryStore.isLoading}
        />
        <DeliveryRangeFields
          presetRanges={presetRanges}
          range={range}
          isDisabled={isExporting}
          onChange={changeRange}
        />
        <FormatField
          value={format}
          isDisabled={isExporting}
          onChange={changeFormat}
        />
      </ScreenScrollView>
    </ScreenContainer>
  );
});
