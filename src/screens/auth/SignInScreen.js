import {useState} from 'react';
import {View} from 'react-native';

import {TextField} from '../../components/TextField/TextField';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {useApplication} from '../../hooks/useApplication';

export function SignInScreen() {
  const application = useApplication();
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  return (
    <View style={{padding: 64}}>
      <TextField label="Username" value={username} onChangeText={setUsername} />
      <TextField label="Password" value={password} onChangeText={setPassword} />
      <ThemedButton
        label="Sign in"
        onPress={() => application.signIn({username, password})}
      />
    </View>
  );
}
