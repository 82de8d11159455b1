interface Resource {
  dispose(): void;
}

/** Registers a Skia object for disposal at the end of the scope, and returns it. */
export type TrackResource = <Tracked extends Resource>(resource: Tracked) => Tracked;

/** Skia counts references, so a paint, shader or picture keeps a disposed input alive. */
export function runWithResources<Result>(run: (track: TrackResource) => Result): Result {
  const resources: Resource[] = [];
  try {
    return run((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    resources.forEach((resource) => resource.dispose());
  }
}

/** Holds one value, and disposes it when another key replaces it. */
export function createResourceCache<Value extends Resource>() {
  let entry: { key: string; value: Value } | null = null;
  return {
    getValue(keyParts: unknown[], createValue: () => Value): Value {
      const key = JSON.stringify(keyParts);
      if (entry?.key !== key) {
        const value = createValue();
        entry?.value.dispose();
        entry = { key, value };
      }
      return entry.value;
    },
    dispose(): void {
      entry?.value.dispose();
      entry = null;
    },
  };
}
