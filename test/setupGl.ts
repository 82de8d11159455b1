// STARTER: Jest has no GL context.
