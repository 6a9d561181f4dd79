import type { ComponentType } from 'react';
import type { CreateCryptoEngine } from './types';

export declare const createCryptoEngine: CreateCryptoEngine;
/** Mount once, at the root. On phones it holds the hidden WebView; on web it draws nothing. */
export declare const CryptoEngineHost: ComponentType;
