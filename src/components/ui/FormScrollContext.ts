import { createContext } from 'react';
import { View } from 'react-native';

/** Scrolls the enclosing FormScreen to a field; null outside a FormScreen. */
export const FormScrollContext = createContext<((fieldView: View) => void) | null>(null);
