import { LIGHTING } from './lighting';

/** `map` is premultiplied, so filtering adds no dark rim, and stays in sRGB, so colors are kept. */
export const DECAL_SHADER = /* glsl */ `
  ${LIGHTING}

  uniform sampler2D map;
  uniform vec3 tint;
  uniform float opacity, shadowOpacity;
  uniform vec2 shadowOffset;

  void main() {
    vec3 normal = normalize(vViewNormal);
    vec4 texel = texture2D(map, vUv, -0.4);
    float light = mix(0.78, 1.0, smoothstep(-0.35, 0.4, dot(normal, KEY_LIGHT)));
    light *= mix(1.0, getShade(), 0.35);

    // A coarse mipmap level is a blurred copy of the outline.
    float shadow = shadowOpacity * 0.5 * (
      textureLod(map, vUv - shadowOffset, 2.0).a + textureLod(map, vUv - 1.6 * shadowOffset, 3.0).a
    );
    gl_FragColor = opacity * vec4(texel.rgb * tint * light, texel.a + shadow * (1.0 - texel.a));
  }
`;
