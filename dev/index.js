import {registerRootComponent} from 'expo';
import {createApp} from '../src/createApp';
import {createPreview} from './preview/createPreview';

registerRootComponent(createPreview(createApp));
