/** A reply that SQL has already serialized. The router sends it without parsing it. */
export class JsonText<Value> {
  /** Never set: it only carries the type that `text` encodes. */
  declare readonly type?: Value;

  constructor(readonly text: string) {}
}
