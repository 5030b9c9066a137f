import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstructionPreset, RegenerateDraftRequest } from '../../api/generated';
import { MAX_INSTRUCTION_LENGTH } from '../../constants/drafts';
import { Button, Row, Sheet, TextField } from '../ui';

const ALL_PRESETS: InstructionPreset[] = ['shorter', 'friendlier', 'decline'];

interface Props {
  presets?: InstructionPreset[];
  /** The instruction of a regeneration that failed. */
  initialInstruction?: string;
  /** Called after `onClose`. */
  onRegenerate: (request: RegenerateDraftRequest) => void;
  onClose: () => void;
}

export default function RegenerateSheet({
  presets = ALL_PRESETS,
  initialInstruction = '',
  onRegenerate,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const [instruction, setInstruction] = useState(initialInstruction);

  function handleRegenerate(preset?: InstructionPreset) {
    onClose();
    onRegenerate({ preset, instruction: instruction.trim() || undefined });
  }

  return (
    <Sheet
      title={t('thread.regenerate.title')}
      hasUnsavedChanges={instruction.trim() !== initialInstruction}
      onClose={onClose}
      footer={
        <Button
          size="large"
          icon={RefreshCw}
          label={t('thread.regenerate.submit')}
          onPress={handleRegenerate}
        />
      }
    >
      <Row $gap="sm" $wrap>
        {presets.map(preset => (
          <Button
            key={preset}
            fillsRow
            variant="neutral"
            label={t(`thread.regenerate.${preset}`)}
            onPress={() => handleRegenerate(preset)}
          />
        ))}
      </Row>
      <TextField
        label={t('thread.regenerate.instruction')}
        placeholder={t('thread.regenerate.example')}
        maxLength={MAX_INSTRUCTION_LENGTH}
        enterKeyHint="go"
        value={instruction}
        onChangeText={setInstruction}
        onSubmitEditing={() => handleRegenerate()}
      />
    </Sheet>
  );
}
