import { string, ValidationError, type AnyObject, type ObjectSchema, type StringSchema } from 'yup';
import type { Environment, Operator } from '../../types/settings';

export function requiredSetting(): StringSchema<string> {
  return string().trim().required('${path} is missing');
}

/** Both sides name the operator. */
export const OPERATOR_SETTINGS = {
  OPERATOR_NAME: requiredSetting(),
  OPERATOR_ADDRESS: requiredSetting(),
  OPERATOR_REGISTRATION: requiredSetting(),
  SUPPORT_EMAIL: requiredSetting().email(),
};

export function operatorFrom(values: Record<keyof typeof OPERATOR_SETTINGS, string>): Operator {
  return {
    name: values.OPERATOR_NAME,
    address: values.OPERATOR_ADDRESS,
    registration: values.OPERATOR_REGISTRATION,
    email: values.SUPPORT_EMAIL,
  };
}

/** Throws one error that names every setting at fault. A blank setting counts as unset. */
export function checkSettings<T extends AnyObject>(schema: ObjectSchema<T>, env: Environment): T {
  const given = Object.fromEntries(
    Object.keys(schema.fields).map((name) => [name, env[name]?.trim() || undefined]),
  );
  try {
    return schema.validateSync(given, { abortEarly: false }) as T;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new Error(`Check the settings (docs/settings.md):\n- ${error.errors.join('\n- ')}`);
  }
}
