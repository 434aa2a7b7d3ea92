- id: luces-advertencias-026
  section: Resumen
  text: Una vía se considera insuficientemente iluminada cuando, con vista normal, en algún punto de la calzada no se puede...
  options:
    - right: leer una matrícula a 10 metros.
    - wrong: leer una matrícula a 50 metros.
    - wrong: distinguir un vehículo oscuro a 150 metros.
  explanation: >-
    Hay dos referencias, y basta con que falle una: leer una placa de matrícula a 10 metros y distinguir un
    vehículo pintado de oscuro a 50 metros. Es fácil intercambiar las cifras; la corta es la de la matrícula.
  sources: [RGC art. 100.3]

- id: luces-advertencias-037
  section: Resumen
  text: Su motocicleta queda inmovilizada de noche en el arcén de una carretera. ¿Debe dejar encendida alguna luz?
  options:
    - wrong: Sí, la de largo alcance.
    - wrong: No, basta con el catadióptrico.
    - right: Sí, las de posición.
  explanation: >-
    Todo vehículo inmovilizado de noche en la calzada o en el arcén debe tener encendidas las luces de
    posición. El catadióptrico no las sustituye, porque solo brilla si otro lo ilumina, y la luz de largo
    alcance deslumbraría.
  sources: [RGC art. 105.1]
