title: Orientación
order: 11
signs:
  - code: S-200
    name: Preseñalización de glorieta
    meaning: Te muestra adónde va cada salida de la próxima glorieta. Un destino sobre fondo azul lleva hacia una autopista
      o una autovía.
    look: Cartel blanco con un aro negro del que salen flechas hacia nombres de pueblos.
    nicknames: [cartel de rotonda]
    answer: Destinos de las salidas de la próxima glorieta.
    like: [S-201, S-260]
  - code: S-201
    name: Preseñalización de glorieta partida
    meaning: Te muestra las salidas de un cruce parecido a una glorieta, pero que tu calzada, la principal, atraviesa sin
      cortarse. Un destino sobre fondo azul lleva hacia una autopista o una autovía.
    look: Cartel blanco con un círculo negro cortado por una flecha recta, y nombres de pueblos.
    nicknames: [rotonda partida, raqueta]
    answer: Destinos de una glorieta partida, que la vía principal atraviesa.
    like: [S-203, S-260]
    new: true
  - code: S-203
    name: Preseñalización de glorieta con selección de carriles
    meaning: Te muestra adónde va cada salida de la próxima glorieta y qué carril debes usar para llegar a ella.
    look: Cartel blanco con varias flechas que rodean un círculo, y nombres de pueblos.
    nicknames: [turborrotonda]
    answer: Destinos de una glorieta, y el carril que lleva a cada uno.
    like: [S-201, S-53b]
    new: true
  - code: S-232a
    name: Preseñalización de salida hacia autopista o autovía y dirección propia
    meaning: En una carretera convencional o multicarril, el cartel azul anuncia una salida hacia una autopista o una
      autovía y dice cuánto falta. El blanco dice adónde sigue tu carretera.
    look: "Dos carteles colgados: uno blanco con una flecha hacia abajo y otro azul con 500 m."
    answer: En carretera convencional o multicarril, cuánto falta para una salida hacia autopista o autovía.
    like: [S-235a, S-352]
  - code: S-235a
    name: Preseñalización de salida en autopista o autovía y dirección propia
    meaning: En una autopista o una autovía, un cartel dice adónde sigue tu vía. El otro anuncia la próxima salida, con su
      número, sus destinos y la distancia que falta.
    look: "Dos carteles azules colgados: uno con una flecha hacia abajo y otro con el número 48 y 1000 m."
    answer: En autopista o autovía, cuánto falta para la próxima salida.
    like: [S-232a, S-353]
  - code: S-260
    name: Preseñalización de carriles
    meaning: Te muestra las únicas direcciones que puedes seguir desde cada carril en el próximo nudo. El nombre de tu
      carretera aparece sobre los carriles que siguen por ella.
    look: Cartel azul con cuatro flechas blancas, dos recuadros con A-30 y otro con el número 48.
    answer: Únicas direcciones que se pueden seguir desde cada carril.
    like: [S-53b, S-52]
  - code: S-352
    name: Salida inmediata hacia carretera convencional o multicarril
    meaning: En una autopista o una autovía, la salida de ese número está aquí mismo, y por eso el cartel no lleva
      distancia. Es blanco porque lleva a una carretera convencional o multicarril.
    look: Cartel blanco colgado, con el número 48, el nombre de un pueblo y una flecha.
    answer: Salida inmediata hacia una carretera convencional o multicarril.
    like: [S-353, S-235a]
  - code: S-353
    name: Salida inmediata hacia autopista o autovía
    meaning: En una autopista o una autovía, la salida de ese número está aquí mismo, y por eso el cartel no lleva
      distancia. Es azul porque lleva a otra autopista o autovía.
    look: Cartel azul colgado, con el número 48, el nombre de una ciudad y una flecha.
    answer: Salida inmediata hacia una autopista o autovía.
    like: [S-352, S-232a]
  - code: S-410
    name: Identificación de autopista o autovía
    meaning: "Es el nombre de una autopista o una autovía: solo ellas pueden llevar la letra A. En una ronda o
      circunvalación, la A puede cambiarse por las letras de la ciudad."
    look: Recuadro azul con el texto A-4.
    nicknames: [cajetín]
    answer: Nombre de una autopista o autovía.
    like: [S-353, S-51b]
  - code: S-500
    name: Entrada a poblado
    meaning: Entras en la población de ese nombre, y desde aquí rigen las normas de poblado. El cartel de arriba te pide
      cuidado con peatones, ciclistas y otras personas vulnerables. Si incluye una velocidad máxima, es la de esa vía.
    look: Cartel blanco de borde rojo con un nombre y, encima, la silueta de unas casas.
    nicknames: [entrada al pueblo, entrada a la ciudad]
    answer: Empiezan a regir las normas de poblado.
    like: [S-510, S-121]
  - code: S-510
    name: Fin de poblado
    meaning: Sales de la población de ese nombre, y desde aquí dejan de regir las normas de poblado.
    look: Cartel blanco con el nombre de un pueblo, tachado por una raya roja.
    nicknames: [salida del pueblo, salida de la ciudad]
    answer: Dejan de regir las normas de poblado.
    like: [S-500, R-100]
  - code: S-532
    name: Localización de túnel, con sus obligaciones
    meaning: Señala un túnel de una carretera convencional o multicarril, y las obligaciones que debes cumplir dentro.
    look: Cartel blanco con el texto TÚNEL DE VIELHA, un 80 y dos coches en aros rojos.
    answer: Un túnel, y las obligaciones que rigen dentro.
    like: [S-992d, S-991a]
