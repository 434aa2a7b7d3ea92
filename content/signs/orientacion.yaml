title: Orientación
order: 11
signs:
  - code: S-200
    name: Preseñalización de glorieta
    meaning: >-
      Te muestra adónde va cada salida de la próxima glorieta. Un destino sobre fondo azul lleva hacia una autopista o una autovía.
  - code: S-201
    name: Preseñalización de glorieta partida
    meaning: >-
      Te muestra las salidas de un cruce parecido a una glorieta, pero que tu calzada, la principal, atraviesa sin
      cortarse. Un destino sobre fondo azul lleva hacia una autopista o una autovía.
    new: true
  - code: S-203
    name: Preseñalización de glorieta con selección de carriles
    meaning: >-
      Te muestra adónde va cada salida de la próxima glorieta y qué carril debes usar para llegar a ella.
    new: true
  - code: S-232a
    name: Preseñalización de salida hacia autopista o autovía y dirección propia
    meaning: >-
      En una carretera convencional o multicarril, el cartel azul anuncia una salida hacia una autopista o una autovía y dice cuánto falta. El blanco dice adónde sigue tu carretera.
  - code: S-235a
    name: Preseñalización de salida en autopista o autovía y dirección propia
    meaning: >-
      En una autopista o una autovía, un cartel dice adónde sigue tu vía. El otro anuncia la próxima salida, con su número, sus destinos y la distancia que falta.
  - code: S-260
    name: Preseñalización de carriles
    meaning: >-
      Te muestra las únicas direcciones que puedes seguir desde cada carril en el próximo nudo. El nombre de tu
      carretera aparece sobre los carriles que siguen por ella.
  - code: S-352
    name: Salida inmediata hacia carretera convencional o multicarril
    meaning: >-
      En una autopista o una autovía, la salida de ese número está aquí mismo, y por eso el cartel no lleva distancia. Es blanco porque lleva a una carretera convencional o multicarril.
  - code: S-353
    name: Salida inmediata hacia autopista o autovía
    meaning: >-
      En una autopista o una autovía, la salida de ese número está aquí mismo, y por eso el cartel no lleva distancia. Es azul porque lleva a otra autopista o autovía.
  - code: S-410
    name: Identificación de autopista o autovía
    meaning: >-
      Es el nombre de una autopista o una autovía: solo ellas pueden llevar la letra A. En una ronda o circunvalación, la A puede cambiarse por las letras de la ciudad.
  - code: S-500
    name: Entrada a poblado
    meaning: >-
      Entras en la población de ese nombre, y desde aquí rigen las normas de poblado. El cartel de arriba te pide cuidado con peatones, ciclistas y otras personas vulnerables. Si incluye una velocidad máxima, es la de esa vía.
  - code: S-510
    name: Fin de poblado
    meaning: >-
      Sales de la población de ese nombre, y desde aquí dejan de regir las normas de poblado.
  - code: S-532
    name: Localización de túnel, con sus obligaciones
    meaning: >-
      Señala un túnel de una carretera convencional o multicarril, y las obligaciones que debes cumplir dentro.
