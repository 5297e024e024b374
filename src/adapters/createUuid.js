import {randomUUID} from 'expo-crypto';

export const createUuid = () => randomUUID();
