import { PinInputSchema } from '@/api/generated/schemas.gen';

export const MIN_PIN_LENGTH = PinInputSchema.properties.pin.minLength;
export const MAX_PIN_LENGTH = PinInputSchema.properties.pin.maxLength;
