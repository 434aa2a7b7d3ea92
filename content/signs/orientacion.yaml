title: Orientación
order: 11
signs:
  - code: S-201
    name: Preseñalización de glorieta partida
    meaning: >-
      Te muestra las salidas de un cruce parecido a una glorieta, pero que tu calzada, la principal, atraviesa sin
      cortarse. Un destino sobre fondo azul lleva hacia una autopista o una autovía.
  - code: S-203
    name: Preseñalización de glorieta con selección de carriles
    meaning: >-
      Te muestra adónde va cada salida de la próxima glorieta y qué carril debes usar para llegar a ella.
  - code: S-260
    name: Preseñalización de carriles
    meaning: >-
      Te muestra las únicas direcciones que puedes seguir desde cada carril en el próximo nudo. El nombre de tu
      carretera aparece sobre los carriles que siguen por ella.
  - code: S-500
    name: Entrada a poblado
    meaning: >-
      Entras en la población de ese nombre, y desde aquí rigen las normas de poblado. El cartel de arriba te pide cuidado con peatones, ciclistas y otras personas vulnerables. Si incluye una velocidad máxima, es la de esa vía.
  - code: S-532
    name: Localización de túnel, con sus obligaciones
    meaning: >-
      Señala un túnel de una carretera convencional o multicarril, y las obligaciones que debes cumplir dentro.
