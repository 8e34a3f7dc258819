import { commonStrings } from '../strings/common';
import { BottomBar } from './BottomBar';
import { Button } from './Button';
import { Fill } from './Row';

export function SaveButtonBar({ isBlocked, onSave }) {
  return (
    <BottomBar>
      <Fill>
        <Button
          label={commonStrings.save}
          icon="check"
          variant={isBlocked ? 'blocked' : 'primary'}
          onPress={onSave}
        />
      </Fill>
    </BottomBar>
  );
}
