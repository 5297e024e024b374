import {useState} from 'react';

import {strings} from '../../constants/strings';
import {IconAction} from '../IconAction/IconAction';
import {TextField} from '../TextField/TextField';

/** A `TextField`, with the same props, whose text is masked until revealed. */
export function PasswordField(props) {
  const [isRevealed, setIsRevealed] = useState(false);
  const {hidePassword, showPassword} = strings.components;
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconAction
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? hidePassword : showPassword}
          size={22}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
