export type ErrorParams = Record<string, string | number>;

/** What is wrong with an input. Zod's own messages, and plain sentences, have no code. */
export interface FieldError {
    /** The English wording, fit to show. */
    message: string;
    /** The key of its translations, such as `input.tooLong`. */
    code?: string;
    params?: ErrorParams;
}

type Placeholder<Template> = Template extends `${string}{{${infer Name}}}${infer Rest}`
    ? Name | Placeholder<Rest>
    : never;

type ParamsFor<Template> = [Placeholder<Template>] extends [never]
    ? []
    : [params: Record<Placeholder<Template>, string | number>];

type ErrorMaker<Templates> = <Name extends keyof Templates & string>(
    name: Name,
    ...params: ParamsFor<Templates[Name]>
) => string;

/** Zod, React Hook Form and Fastify pass on only a string, so an error travels as JSON. */
export function encodeError({ message, code, params }: FieldError): string {
    return code ? JSON.stringify({ code, params, message }) : message;
}

export function decodeError(encoded: string): FieldError {
    return encoded.startsWith('{"code":')
        ? (JSON.parse(encoded) as FieldError)
        : { message: encoded };
}

/** An area's English messages. The function returned makes one for a schema to report. */
export function defineErrors<const Templates extends Record<string, string>>(
    area: string,
    templates: Templates,
): ErrorMaker<Templates> {
    return (name, ...rest) => {
        const params = rest[0] as ErrorParams | undefined;
        const message = templates[name]!.replace(/{{(\w+)}}/g, (_, key: string) =>
            String(params?.[key]),
        );
        return encodeError({ code: `${area}.${name}`, params, message });
    };
}
