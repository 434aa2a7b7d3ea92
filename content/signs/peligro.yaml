title: Advertencia de peligro
order: 1
signs:
  - code: P-1
    name: Intersección con prioridad
    meaning: "Te acercas a un cruce en el que tienes prioridad: quienes vienen por la otra vía deben cederte el paso."
    look: Triángulo de borde rojo con una flecha gruesa hacia arriba, cruzada por una raya fina.
    nicknames: [cruce con prioridad]
    answer: Cruce próximo en el que se tiene prioridad.
    like: [P-2, P-35]
  - code: P-1a
    name: Intersección con prioridad sobre vía a la derecha
    meaning: Te acercas a un cruce con una vía que queda a tu derecha. Quienes salen de ella deben cederte el paso.
    look: Triángulo de borde rojo con una flecha gruesa hacia arriba y una raya fina que sale a su derecha.
    answer: Cruce próximo, con prioridad sobre una vía que queda a la derecha.
    like: [P-1b, P-2]
  - code: P-1b
    name: Intersección con prioridad sobre vía a la izquierda
    meaning: Te acercas a un cruce con una vía que queda a tu izquierda. Quienes salen de ella deben cederte el paso.
    look: Triángulo de borde rojo con una flecha gruesa hacia arriba y una raya fina que sale a su izquierda.
    answer: Cruce próximo, con prioridad sobre una vía que queda a la izquierda.
    like: [P-1a, P-2]
  - code: P-1c
    name: Intersección con prioridad sobre incorporación por la derecha
    meaning: Más adelante se incorporan vehículos por tu derecha, y deben cederte el paso.
    look: Triángulo de borde rojo con una flecha gruesa hacia arriba y una raya fina en diagonal a su derecha.
    answer: Incorporación por la derecha de vehículos que deben ceder el paso.
    like: [P-1d, P-2]
  - code: P-1d
    name: Intersección con prioridad sobre incorporación por la izquierda
    meaning: Más adelante se incorporan vehículos por tu izquierda, y deben cederte el paso.
    look: Triángulo de borde rojo con una flecha gruesa hacia arriba y una raya fina en diagonal a su izquierda.
    answer: Incorporación por la izquierda de vehículos que deben ceder el paso.
    like: [P-1c, P-2]
  - code: P-1e
    name: Tramo con accesos directos
    meaning: Viene un tramo con varios accesos que dan directamente a la vía. Quienes salen de ellos deben cederte el paso.
    look: Triángulo de borde rojo con una flecha gruesa hacia arriba y rayas finas a los dos lados, a distinta altura.
    answer: Tramo con accesos directos, cuyos usuarios deben ceder el paso.
    like: [P-2, P-35]
    new: true
  - code: P-2
    name: Intersección con prioridad de la derecha
    meaning: "Te acercas a un cruce en el que rige la norma general: cede el paso a quien venga por tu derecha."
    look: Triángulo de borde rojo con una equis o aspa negra.
    nicknames: [cruce sin prioridad]
    answer: Cruce próximo en el que tiene prioridad quien viene por la derecha.
    like: [P-1, P-11]
  - code: P-3
    name: Semáforos
    meaning: Te acercas a un cruce aislado o a un tramo con semáforos. Prepárate por si tienes que detenerte.
    look: "Triángulo de borde rojo con tres círculos en columna: rojo, amarillo y verde."
    nicknames: [aviso de semáforo]
    answer: Cruce o tramo próximo regulado por semáforos.
    like: [P-1, P-4]
  - code: P-4
    name: Glorieta
    meaning: Te acercas a una glorieta, en la que se gira en el sentido de las flechas.
    look: Triángulo de borde rojo con tres flechas negras que giran en círculo.
    nicknames: [rotonda, aviso de rotonda]
    answer: Peligro por la proximidad de una glorieta.
    like: [P-14b, P-25]
  - code: P-5
    name: Puente móvil
    meaning: Te acercas a un puente que puede levantarse o girar. Mientras lo hace, la circulación queda cortada.
    look: Triángulo de borde rojo con una tabla levantada sobre unas olas.
    nicknames: [puente levadizo]
    answer: Peligro por un puente móvil.
    like: [P-27, P-7]
  - code: P-6
    name: Cruce de tranvía
    meaning: Vas a cruzar una línea de tranvía, y el tranvía tiene prioridad.
    look: Triángulo de borde rojo con un vagón de lado, con una antena en el techo.
    answer: Cruce próximo con una línea de tranvía.
    like: [S-20, P-7]
  - code: P-7
    name: Paso a nivel con barreras
    meaning: Te acercas a un cruce con la vía del tren que tiene barreras o semibarreras.
    look: Triángulo de borde rojo con una valla o verja de madera.
    nicknames: [vía del tren con barreras]
    answer: Paso a nivel próximo, con barreras.
    like: [P-8, P-18]
  - code: P-8
    name: Paso a nivel sin barreras
    meaning: Te acercas a un cruce con la vía del tren que no tiene barreras ni semibarreras.
    look: Triángulo de borde rojo con un tren de frente sobre sus raíles.
    nicknames: [vía del tren sin barreras]
    answer: Paso a nivel próximo, sin barreras.
    like: [P-7, P-6]
  - code: P-9a
    name: Aproximación a un paso a nivel, puente móvil o muelle (200 m, lado derecho)
    meaning: "Tres franjas: faltan 200 m para un paso a nivel, un puente móvil o un muelle. Está a la derecha de la calzada,
      siempre con la señal que dice cuál es el peligro."
    look: Poste blanco y estrecho con tres rayas rojas que suben hacia la derecha.
    answer: Faltan 200 m para un paso a nivel, un puente móvil o un muelle.
    like: [P-9b, P-9c]
  - code: P-9b
    name: Aproximación a un paso a nivel, puente móvil o muelle (150 m, lado derecho)
    meaning: "Dos franjas: faltan 150 m para un paso a nivel, un puente móvil o un muelle. Está a la derecha de la calzada."
    look: Poste blanco y estrecho con dos rayas rojas que suben hacia la derecha.
    answer: Faltan 150 m para un paso a nivel, un puente móvil o un muelle.
    like: [P-9a, P-9c]
  - code: P-9c
    name: Aproximación a un paso a nivel, puente móvil o muelle (100 m, lado derecho)
    meaning: "Una franja: faltan 100 m para un paso a nivel, un puente móvil o un muelle. Está a la derecha de la calzada."
    look: Poste blanco y estrecho con una raya roja que sube hacia la derecha.
    answer: Faltan 100 m para un paso a nivel, un puente móvil o un muelle.
    like: [P-9a, P-9b]
  - code: P-10a
    name: Aproximación a un paso a nivel, puente móvil o muelle (200 m, lado izquierdo)
    meaning: "Tres franjas: faltan 200 m para un paso a nivel, un puente móvil o un muelle. Está a la izquierda de la
      calzada, siempre con la señal que dice cuál es el peligro."
    look: Poste blanco y estrecho con tres rayas rojas que bajan hacia la derecha.
    answer: Paso a nivel, puente móvil o muelle a 200 m.
    like: [P-10b, P-10c]
  - code: P-10b
    name: Aproximación a un paso a nivel, puente móvil o muelle (150 m, lado izquierdo)
    meaning: "Dos franjas: faltan 150 m para un paso a nivel, un puente móvil o un muelle. Está a la izquierda de la calzada."
    look: Poste blanco y estrecho con dos rayas rojas que bajan hacia la derecha.
    answer: Paso a nivel, puente móvil o muelle a 150 m.
    like: [P-10a, P-10c]
  - code: P-10c
    name: Aproximación a un paso a nivel, puente móvil o muelle (100 m, lado izquierdo)
    meaning: "Una franja: faltan 100 m para un paso a nivel, un puente móvil o un muelle. Está a la izquierda de la calzada."
    look: Poste blanco y estrecho con una raya roja que baja hacia la derecha.
    answer: Paso a nivel, puente móvil o muelle a 100 m.
    like: [P-10a, P-10b]
  - code: P-11
    name: Situación de un paso a nivel sin barreras
    meaning: El paso a nivel sin barreras está aquí mismo, no más adelante.
    look: Aspa o equis blanca con el borde rojo.
    nicknames: [cruz de San Andrés]
    answer: Aquí mismo hay un paso a nivel sin barreras, de una sola vía.
    like: [P-11a, P-7]
  - code: P-11a
    name: Situación de un paso a nivel sin barreras de más de una vía férrea
    meaning: "Aquí mismo hay un paso a nivel sin barreras con más de una vía: tras un tren puede venir otro."
    look: Dos aspas o equis blancas con el borde rojo, una sobre otra.
    nicknames: [cruz de San Andrés doble]
    answer: Aquí mismo hay un paso a nivel sin barreras, de varias vías.
    like: [P-11, P-2]
  - code: P-12
    name: Aeropuerto
    meaning: Más adelante suelen pasar aviones a poca altura, y su ruido puede sobresaltarte.
    look: Triángulo de borde rojo con un avión.
    nicknames: [aviones]
    answer: Vuelos a poca altura, con ruidos imprevistos.
    like: [P-29, P-26]
  - code: P-13a
    name: Curva peligrosa hacia la derecha
    meaning: Te acercas a una curva peligrosa que gira a la derecha.
    look: Triángulo de borde rojo con una raya gruesa que se dobla a la derecha.
    answer: Curva peligrosa hacia la derecha.
    like: [P-13b, P-14b]
  - code: P-13b
    name: Curva peligrosa hacia la izquierda
    meaning: Te acercas a una curva peligrosa que gira a la izquierda.
    look: Triángulo de borde rojo con una raya gruesa que se dobla a la izquierda.
    answer: Curva peligrosa hacia la izquierda.
    like: [P-13a, P-14a]
  - code: P-14a
    name: Curvas peligrosas hacia la derecha
    meaning: Vienen varias curvas peligrosas seguidas, y la primera es a la derecha. La señal no dice cuántas hay.
    look: Triángulo de borde rojo con una raya gruesa en zigzag que se dobla primero a la derecha.
    answer: Curvas peligrosas, la primera a la derecha.
    like: [P-14b, P-19]
  - code: P-14b
    name: Curvas peligrosas hacia la izquierda
    meaning: Vienen varias curvas peligrosas seguidas, y la primera es a la izquierda. La señal no dice cuántas hay.
    look: Triángulo de borde rojo con una raya gruesa en zigzag que se dobla primero a la izquierda.
    answer: Curvas peligrosas, la primera a la izquierda.
    like: [P-14a, P-19]
  - code: P-15
    name: Perfil irregular
    meaning: Te acercas a un resalte, a un badén o a un tramo con el pavimento en mal estado.
    look: Triángulo de borde rojo con dos bultos o jorobas negras.
    nicknames: [baches]
    answer: Resalte, badén o pavimento en mal estado.
    like: [P-30, P-28]
  - code: P-15a
    name: Resalte
    meaning: "Te acercas a un resalte: una elevación que cruza la vía."
    look: Triángulo de borde rojo con un solo bulto o joroba negra.
    nicknames: [guardia tumbado, lomo de asno, resalto]
    answer: Peligro por un resalte.
    like: [P-15b, P-30]
  - code: P-15b
    name: Badén
    meaning: "Te acercas a un badén: una hondonada que cruza la vía."
    look: Triángulo de borde rojo con una franja negra hundida en el centro.
    nicknames: [hoyo]
    answer: Peligro por un badén.
    like: [P-15a, P-30]
  - code: P-16a
    name: Bajada con fuerte pendiente
    meaning: "Viene una bajada fuerte. La cifra es su inclinación: con un 10 %, bajas 10 m por cada 100 que avanzas."
    look: Triángulo de borde rojo con una rampa negra, un 10 % y una flecha hacia abajo.
    nicknames: [cuesta abajo]
    answer: Bajada con fuerte pendiente.
    like: [P-16b, P-30]
  - code: P-16b
    name: Subida con fuerte pendiente
    meaning: "Viene una subida fuerte. La cifra es su inclinación: con un 10 %, subes 10 m por cada 100 que avanzas."
    look: Triángulo de borde rojo con una rampa negra, un 10 % y una flecha hacia arriba.
    nicknames: [cuesta arriba]
    answer: Subida con fuerte pendiente.
    like: [P-16a, P-26]
  - code: P-17
    name: Estrechamiento de calzada
    meaning: Más adelante se estrecha la calzada, o se estrechan sus arcenes. No se usa si solo desaparece un carril y lo
      demás sigue igual de ancho.
    look: Triángulo de borde rojo con dos rayas que se acercan por arriba, como un cuello de botella.
    nicknames: [embudo]
    answer: Estrechamiento de la calzada.
    like: [P-25, P-35]
  - code: P-17a
    name: Estrechamiento de calzada por la derecha
    meaning: Más adelante la calzada se estrecha por la derecha, o se estrecha el arcén de ese lado.
    look: "Triángulo de borde rojo con dos rayas: la izquierda es recta y la derecha se tuerce hacia dentro."
    answer: Estrechamiento de la calzada por la derecha.
    like: [P-17b, P-13b]
  - code: P-17b
    name: Estrechamiento de calzada por la izquierda
    meaning: Más adelante la calzada se estrecha por la izquierda. En una calzada de sentido único, puede ser el arcén
      izquierdo lo que se estrecha.
    look: "Triángulo de borde rojo con dos rayas: la derecha es recta y la izquierda se tuerce hacia dentro."
    answer: Estrechamiento de la calzada por la izquierda.
    like: [P-17a, P-1d]
  - code: P-18
    name: Obras
    meaning: Te acercas a un tramo en obras.
    look: Triángulo amarillo de borde rojo con un hombre que cava con una pala.
    nicknames: [obrero]
    answer: Peligro por un tramo en obras.
    like: [P-26, P-28]
  - code: P-19
    name: Pavimento deslizante
    meaning: Te acercas a una zona en la que el pavimento puede resbalar. En moto, evita frenar, acelerar o inclinarte de golpe.
    look: Triángulo de borde rojo con un coche inclinado que deja dos huellas onduladas.
    nicknames: [coche derrapando, suelo resbaladizo]
    answer: Zona en la que el pavimento puede resbalar.
    like: [P-14a, P-30]
  - code: P-20a
    name: Paso para peatones
    meaning: Te acercas a uno o varios pasos para peatones.
    look: Triángulo de borde rojo con una persona que camina sobre unas rayas.
    nicknames: [aviso de paso de cebra]
    answer: Peligro por un paso para peatones, más adelante.
    like: [S-13, P-22a]
  - code: P-20b
    name: Peatones
    meaning: Te acercas a un lugar o a un tramo por el que caminan muchos peatones. No anuncia un paso para peatones.
    look: Triángulo de borde rojo con una persona que camina, sin rayas debajo.
    answer: Peligro por un tramo frecuentado por peatones.
    like: [P-20a, R-116]
  - code: P-20c
    name: Pasos para peatones y ciclistas
    meaning: Te acercas a un paso para peatones que va pegado a un paso para ciclistas, o que comparten unos y otros.
    look: Triángulo de borde rojo con una persona a pie y otra en bici sobre unas rayas.
    answer: Peligro por un paso para peatones y ciclistas, más adelante.
    like: [S-46, R-422]
  - code: P-21a
    name: Niños
    meaning: Te acercas a un lugar donde suele haber niños, como un colegio o una zona de juegos.
    look: Triángulo de borde rojo con dos figuras pequeñas que corren con sus carteras.
    nicknames: [colegio, zona escolar]
    answer: Peligro por un lugar frecuentado por niños.
    like: [P-21b, S-28]
  - code: P-21b
    name: Personas con dificultades motrices
    meaning: Te acercas a un lugar donde suele haber personas con dificultades para moverse, ver u oír.
    look: Triángulo de borde rojo con una pareja, uno de ellos con bastón.
    nicknames: [ancianos, personas mayores, abuelos]
    answer: Peligro por personas con dificultad para moverse, ver u oír.
    like: [P-21a, P-20a]
    new: true
  - code: P-22a
    name: Paso para ciclistas
    meaning: Te acercas a uno o varios pasos por los que cruzan ciclistas.
    look: Triángulo de borde rojo con una persona en bici sobre una fila de cuadritos.
    answer: Peligro por un paso para ciclistas, más adelante.
    like: [S-45, R-114]
    new: true
  - code: P-22b
    name: Ciclistas
    meaning: Te acercas a un tramo por el que suelen circular ciclistas. No anuncia un paso para ciclistas.
    look: Triángulo de borde rojo con una persona en bici, sin nada debajo.
    answer: Peligro por un tramo frecuentado por ciclistas.
    like: [P-22a, R-114]
  - code: P-23
    name: Paso de animales domésticos o ganado
    meaning: Te acercas a un lugar por donde suelen cruzar animales domésticos o ganado, como vacas u ovejas.
    look: Triángulo de borde rojo con una vaca.
    nicknames: [ganado]
    answer: Paso frecuente de animales domésticos.
    like: [P-24, R-117]
  - code: P-24
    name: Paso de animales en libertad
    meaning: Te acercas a un lugar por donde suelen cruzar animales en libertad, sean ciervos o de otra especie.
    look: Triángulo de borde rojo con un ciervo que salta.
    nicknames: [animales salvajes, venado]
    answer: Paso frecuente de animales en libertad.
    like: [P-23, S-120]
  - code: P-24a
    name: Paso de animales en libertad (jabalíes)
    meaning: Te acercas a un lugar por donde suelen cruzar animales en libertad, y gran parte de ellos son jabalíes.
    look: Triángulo de borde rojo con un jabalí o cerdo con colmillos.
    answer: Paso frecuente de animales en libertad.
    like: [P-23, S-120]
    new: true
  - code: P-25
    name: Circulación en los dos sentidos
    meaning: "Te acercas a un tramo de doble sentido: pueden venir vehículos de frente."
    look: Triángulo de borde rojo con dos flechas negras, una hacia arriba y otra hacia abajo.
    nicknames: [doble sentido]
    answer: Tramo próximo con circulación en los dos sentidos.
    like: [R-5, R-6]
  - code: P-26
    name: Desprendimiento
    meaning: Te acercas a una zona donde suelen caer piedras o tierra, y puedes encontrarlas en la calzada.
    look: Triángulo de borde rojo con piedras o rocas que caen por una ladera.
    nicknames: [caída de piedras]
    answer: Zona de desprendimientos, con posibles obstáculos.
    like: [P-28, P-16a]
  - code: P-27
    name: Muelle
    meaning: La vía termina en un muelle o en una corriente de agua, y podrías caer.
    look: Triángulo de borde rojo con un coche que cae al agua.
    answer: La vía termina en un muelle o una corriente de agua.
    like: [P-5, P-30]
  - code: P-28
    name: Proyección de gravilla
    meaning: Viene un tramo con gravilla suelta, que los vehículos pueden lanzar al pasar.
    look: Triángulo de borde rojo con un coche del que saltan piedrecitas.
    nicknames: [grava suelta]
    answer: Tramo en el que puede salir proyectada gravilla.
    like: [P-26, P-33]
  - code: P-29
    name: Viento transversal
    meaning: Te acercas a una zona donde suele soplar viento fuerte de costado, que puede desviar tu moto.
    look: Triángulo de borde rojo con una manga o calcetín a rayas en un palo.
    nicknames: [viento lateral]
    answer: Zona de fuerte viento transversal.
    like: [P-12, P-33]
  - code: P-30
    name: Escalón lateral
    meaning: Hay un desnivel a lo largo de la vía, en el lado que muestra el dibujo.
    look: Triángulo de borde rojo con un coche inclinado, con un lado más bajo que el otro.
    answer: Desnivel a lo largo de un lado de la vía.
    like: [P-19, P-16a]
  - code: P-31
    name: Congestión
    meaning: Te acercas a un tramo donde suele haber atascos, con el tráfico detenido o muy lento.
    look: Triángulo de borde rojo con tres coches en fila, vistos por detrás.
    nicknames: [atasco, retención, caravana]
    answer: Tramo con el tráfico a menudo detenido o muy lento.
    like: [P-32, R-300]
  - code: P-32
    name: Obstrucción en la calzada
    meaning: Más adelante hay vehículos que obstruyen la calzada por una avería, un accidente u otra causa.
    look: Triángulo de borde rojo con un coche volcado de lado.
    nicknames: [accidente]
    answer: Vehículos que obstruyen la calzada por avería o accidente.
    like: [P-30, P-19]
  - code: P-33
    name: Visibilidad reducida
    meaning: Te acercas a un tramo donde a menudo se ve muy poco por la niebla, la lluvia, la nieve o el humo.
    look: Triángulo de borde rojo con un coche medio tapado por rayas horizontales.
    nicknames: [niebla]
    answer: Tramo con visibilidad reducida.
    like: [P-28, P-29]
  - code: P-34
    name: Presencia de hielo o nieve
    meaning: Te acercas a un tramo donde en invierno suele haber hielo o nieve.
    look: Triángulo de borde rojo con un copo o estrella de seis puntas.
    nicknames: [heladas]
    answer: Tramo en el que suele haber hielo o nieve.
    like: [R-412, S-129]
  - code: P-35
    name: Trenzado
    meaning: Viene un tramo en el que dos calzadas se juntan y luego se separan. Los vehículos se cruzan al cambiar de
      carril, y es más fácil chocar.
    look: Triángulo de borde rojo con dos coches y dos flechas que se cruzan.
    answer: Tramo en el que los vehículos se cruzan al cambiar de carril.
    like: [P-25, P-17]
    new: true
  - code: P-50
    name: Otros peligros
    meaning: Te acercas a un peligro distinto de los que anuncian las demás señales.
    look: Triángulo de borde rojo con un signo de exclamación o admiración.
    nicknames: [exclamación, peligro indefinido]
    answer: Un peligro distinto de los que tienen señal propia.
    like: [P-32, P-18]
