import { describeFiles } from '../features/import/importWords';
import { PickStep } from '../features/import/PickStep';
import { PreviewStep } from '../features/import/preview/PreviewStep';
import { UnitsStep } from '../features/import/UnitsStep';
import { useReading } from '../features/import/useReading';
import { Working } from '../features/import/Working';

export function ImportScreen() {
  const { input, result, failure, isRunning, percent, start, stop, reset } = useReading();
  const files = input?.files ?? [];

  if (isRunning) {
    const cancel = { label: 'Cancel', onPress: stop };
    return <Working title={`Reading ${describeFiles(files)}`} percent={percent} stop={cancel} />;
  }
  if (result?.status === 'needsUnits') {
    return (
      <UnitsStep
        question={result.message}
        onAnswer={(units) => start({ files, units })}
        onBack={reset}
      />
    );
  }
  if (result?.status === 'ready') {
    const { findings, preview } = result;
    return <PreviewStep files={files} findings={findings} preview={preview} onBack={reset} />;
  }

  const message = result?.message ?? failure;
  return (
    <PickStep
      refusal={message ? { title: describeFiles(files), message } : undefined}
      onPicked={(picked) => start({ files: picked })}
    />
  );
}
