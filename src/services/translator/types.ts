export interface Translator {
  translate(text: string, source: string, target: string): Promise<string>;
}
