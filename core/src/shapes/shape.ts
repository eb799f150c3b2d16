import Joi from 'joi';
import type { Phrase } from '../language';

/** A joi schema that knows the type of what it lets through, which joi alone doesn't infer. */
export type Shape<T = unknown> = Joi.AnySchema<T>;
export type Infer<S> = S extends Joi.AnySchema<infer T> ? T : never;

type Fields = Record<string, Shape>;
type OptionalKeys<F extends Fields> = { [K in keyof F]: undefined extends Infer<F[K]> ? K : never }[keyof F];
type Flat<T> = { [K in keyof T]: T[K] };
type ObjectOf<F extends Fields> = Flat<
  { [K in Exclude<keyof F, OptionalKeys<F>>]: Infer<F[K]> } & { [K in OptionalKeys<F>]?: Infer<F[K]> }
>;

const mapFields = (fields: Fields, change: (shape: Shape) => Shape): Fields =>
  Object.fromEntries(Object.entries(fields).map(([key, shape]) => [key, change(shape)]));

/** Fields are required unless they are `optional` or have a default. Unknown fields are refused. */
export const object = <F extends Fields>(fields: F): Joi.ObjectSchema<ObjectOf<F>> =>
  Joi.object(mapFields(fields, (shape) => (shape.$_getFlag('presence') ? shape : shape.required())));

/** The body of a PATCH: any of the fields, and no defaults. */
export const partial = <F extends Fields>(fields: F): Joi.ObjectSchema<{ [K in keyof F]?: Infer<F[K]> }> =>
  Joi.object(mapFields(fields, (shape) => shape.optional().prefs({ noDefaults: true })));

export const optional = <T>(shape: Shape<T>): Shape<T | undefined> => shape.optional();

export const nullable = <T>(shape: Shape<T>): Shape<T | null> => shape.allow(null);

export const withDefault = <T>(shape: Shape<T>, value: NoInfer<T>): Shape<T> =>
  shape.optional().default(value as Joi.BasicType);

export const array = <T>(item: Shape<T>, max?: number): Joi.ArraySchema<T[]> => {
  const items = Joi.array<T[]>().items(item);
  return max === undefined ? items : items.max(max);
};

export const oneOf = <const T extends string>(values: readonly T[]): Shape<T> =>
  Joi.string<T>().valid(...values);

/** Adds a rule of our own. `field` names the field of an object that the message belongs beside. */
export const refine = <T>(
  shape: Shape<T>,
  holds: (value: T) => boolean,
  phrase: Phrase,
  field?: string,
): Shape<T> =>
  shape.custom((value: T, helpers) =>
    holds(value) ? value : helpers.error('any.invalid', { phrase, field }),
  );
