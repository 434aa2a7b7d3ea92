title: Advertencia de peligro
order: 1
signs:
  - code: P-1
    name: Intersección con prioridad
    meaning: "Te acercas a un cruce en el que tienes prioridad: quienes vienen por la otra vía deben cederte el paso."
  - code: P-1a
    name: Intersección con prioridad sobre vía a la derecha
    meaning: Te acercas a un cruce con una vía que queda a tu derecha. Quienes salen de ella deben cederte el paso.
  - code: P-1b
    name: Intersección con prioridad sobre vía a la izquierda
    meaning: Te acercas a un cruce con una vía que queda a tu izquierda. Quienes salen de ella deben cederte el paso.
  - code: P-1c
    name: Intersección con prioridad sobre incorporación por la derecha
    meaning: Más adelante se incorporan vehículos por tu derecha, y deben cederte el paso.
  - code: P-1d
    name: Intersección con prioridad sobre incorporación por la izquierda
    meaning: Más adelante se incorporan vehículos por tu izquierda, y deben cederte el paso.
  - code: P-1e
    name: Tramo con accesos directos
    meaning: Viene un tramo con varios accesos que dan directamente a la vía. Quienes salen de ellos deben cederte el paso.
    new: true
  - code: P-2
    name: Intersección con prioridad de la derecha
    meaning: "Te acercas a un cruce en el que rige la norma general: cede el paso a quien venga por tu derecha."
  - code: P-3
    name: Semáforos
    meaning: Te acercas a un cruce aislado o a un tramo con semáforos. Prepárate por si tienes que detenerte.
  - code: P-4
    name: Glorieta
    meaning: Te acercas a una glorieta, en la que se gira en el sentido de las flechas.
  - code: P-5
    name: Puente móvil
    meaning: Te acercas a un puente que puede levantarse o girar. Mientras lo hace, la circulación queda cortada.
  - code: P-6
    name: Cruce de tranvía
    meaning: Vas a cruzar una línea de tranvía, y el tranvía tiene prioridad.
  - code: P-7
    name: Paso a nivel con barreras
    meaning: Te acercas a un cruce con la vía del tren que tiene barreras o semibarreras.
  - code: P-8
    name: Paso a nivel sin barreras
    meaning: Te acercas a un cruce con la vía del tren que no tiene barreras ni semibarreras.
  - code: P-9a
    name: Aproximación a un paso a nivel, puente móvil o muelle (200 m, lado derecho)
    meaning: "Tres franjas: faltan 200 m para un paso a nivel, un puente móvil o un muelle. Está a la derecha de la
      calzada, siempre con la señal que dice cuál es el peligro."
  - code: P-9b
    name: Aproximación a un paso a nivel, puente móvil o muelle (150 m, lado derecho)
    meaning: "Dos franjas: faltan 150 m para un paso a nivel, un puente móvil o un muelle. Está a la derecha de la calzada."
  - code: P-9c
    name: Aproximación a un paso a nivel, puente móvil o muelle (100 m, lado derecho)
    meaning: "Una franja: faltan 100 m para un paso a nivel, un puente móvil o un muelle. Está a la derecha de la calzada."
  - code: P-10a
    name: Aproximación a un paso a nivel, puente móvil o muelle (200 m, lado izquierdo)
    meaning: "Tres franjas: faltan 200 m para un paso a nivel, un puente móvil o un muelle. Está a la izquierda de la
      calzada, siempre con la señal que dice cuál es el peligro."
  - code: P-10b
    name: Aproximación a un paso a nivel, puente móvil o muelle (150 m, lado izquierdo)
    meaning: "Dos franjas: faltan 150 m para un paso a nivel, un puente móvil o un muelle. Está a la izquierda de la calzada."
  - code: P-10c
    name: Aproximación a un paso a nivel, puente móvil o muelle (100 m, lado izquierdo)
    meaning: "Una franja: faltan 100 m para un paso a nivel, un puente móvil o un muelle. Está a la izquierda de la calzada."
  - code: P-11
    name: Situación de un paso a nivel sin barreras
    meaning: El paso a nivel sin barreras está aquí mismo, no más adelante.
  - code: P-11a
    name: Situación de un paso a nivel sin barreras de más de una vía férrea
    meaning: "Aquí mismo hay un paso a nivel sin barreras con más de una vía: tras un tren puede venir otro."
  - code: P-12
    name: Aeropuerto
    meaning: Más adelante suelen pasar aviones a poca altura, y su ruido puede sobresaltarte.
  - code: P-13a
    name: Curva peligrosa hacia la derecha
    meaning: Te acercas a una curva peligrosa que gira a la derecha.
  - code: P-13b
    name: Curva peligrosa hacia la izquierda
    meaning: Te acercas a una curva peligrosa que gira a la izquierda.
  - code: P-14a
    name: Curvas peligrosas hacia la derecha
    meaning: Vienen varias curvas peligrosas seguidas, y la primera es a la derecha. La señal no dice cuántas hay.
  - code: P-14b
    name: Curvas peligrosas hacia la izquierda
    meaning: Vienen varias curvas peligrosas seguidas, y la primera es a la izquierda. La señal no dice cuántas hay.
  - code: P-15
    name: Perfil irregular
    meaning: Te acercas a un resalte, a un badén o a un tramo con el pavimento en mal estado.
  - code: P-15a
    name: Resalte
    meaning: "Te acercas a un resalte: una elevación que cruza la vía."
  - code: P-15b
    name: Badén
    meaning: "Te acercas a un badén: una hondonada que cruza la vía."
  - code: P-16a
    name: Bajada con fuerte pendiente
    meaning: "Viene una bajada fuerte. La cifra es su inclinación: con un 10 %, bajas 10 m por cada 100 que avanzas."
  - code: P-16b
    name: Subida con fuerte pendiente
    meaning: "Viene una subida fuerte. La cifra es su inclinación: con un 10 %, subes 10 m por cada 100 que avanzas."
  - code: P-17
    name: Estrechamiento de calzada
    meaning: Más adelante se estrecha la calzada, o se estrechan sus arcenes. No se usa si solo desaparece un carril y lo
      demás sigue igual de ancho.
  - code: P-17a
    name: Estrechamiento de calzada por la derecha
    meaning: Más adelante la calzada se estrecha por la derecha, o se estrecha el arcén de ese lado.
  - code: P-17b
    name: Estrechamiento de calzada por la izquierda
    meaning: Más adelante la calzada se estrecha por la izquierda. En una calzada de sentido único, puede ser el arcén
      izquierdo lo que se estrecha.
  - code: P-18
    name: Obras
    meaning: Te acercas a un tramo en obras.
  - code: P-19
    name: Pavimento deslizante
    meaning: Te acercas a una zona en la que el pavimento puede resbalar. En moto, evita frenar, acelerar o inclinarte de
      golpe.
  - code: P-20a
    name: Paso para peatones
    meaning: Te acercas a uno o varios pasos para peatones.
  - code: P-20b
    name: Peatones
    meaning: Te acercas a un lugar o a un tramo por el que caminan muchos peatones. No anuncia un paso para peatones.
  - code: P-20c
    name: Pasos para peatones y ciclistas
    meaning: Te acercas a un paso para peatones que va pegado a un paso para ciclistas, o que comparten unos y otros.
  - code: P-21a
    name: Niños
    meaning: Te acercas a un lugar donde suele haber niños, como un colegio o una zona de juegos.
  - code: P-21b
    name: Personas con dificultades motrices
    meaning: Te acercas a un lugar donde suele haber personas con dificultades para moverse, ver u oír.
    new: true
  - code: P-22a
    name: Paso para ciclistas
    meaning: Te acercas a uno o varios pasos por los que cruzan ciclistas.
    new: true
  - code: P-22b
    name: Ciclistas
    meaning: Te acercas a un tramo por el que suelen circular ciclistas. No anuncia un paso para ciclistas.
  - code: P-23
    name: Paso de animales domésticos o ganado
    meaning: Te acercas a un lugar por donde suelen cruzar animales domésticos o ganado, como vacas u ovejas.
  - code: P-24
    name: Paso de animales en libertad
    meaning: Te acercas a un lugar por donde suelen cruzar animales en libertad, sean ciervos o de otra especie.
  - code: P-24a
    name: Paso de animales en libertad (jabalíes)
    meaning: Te acercas a un lugar por donde suelen cruzar animales en libertad, y gran parte de ellos son jabalíes.
    new: true
  - code: P-25
    name: Circulación en los dos sentidos
    meaning: "Te acercas a un tramo de doble sentido: pueden venir vehículos de frente."
  - code: P-26
    name: Desprendimiento
    meaning: Te acercas a una zona donde suelen caer piedras o tierra, y puedes encontrarlas en la calzada.
  - code: P-27
    name: Muelle
    meaning: La vía termina en un muelle o en una corriente de agua, y podrías caer.
  - code: P-28
    name: Proyección de gravilla
    meaning: Viene un tramo con gravilla suelta, que los vehículos pueden lanzar al pasar.
  - code: P-29
    name: Viento transversal
    meaning: Te acercas a una zona donde suele soplar viento fuerte de costado, que puede desviar tu moto.
  - code: P-30
    name: Escalón lateral
    meaning: Hay un desnivel a lo largo de la vía, en el lado que muestra el dibujo.
  - code: P-31
    name: Congestión
    meaning: Te acercas a un tramo donde suele haber atascos, con el tráfico detenido o muy lento.
  - code: P-32
    name: Obstrucción en la calzada
    meaning: Más adelante hay vehículos que obstruyen la calzada por una avería, un accidente u otra causa.
  - code: P-33
    name: Visibilidad reducida
    meaning: Te acercas a un tramo donde a menudo se ve muy poco por la niebla, la lluvia, la nieve o el humo.
  - code: P-34
    name: Presencia de hielo o nieve
    meaning: Te acercas a un tramo donde en invierno suele haber hielo o nieve.
  - code: P-35
    name: Trenzado
    meaning: Viene un tramo en el que dos calzadas se juntan y luego se separan. Los vehículos se cruzan al cambiar de
      carril, y es más fácil chocar.
    new: true
  - code: P-50
    name: Otros peligros
    meaning: Te acercas a un peligro distinto de los que anuncian las demás señales.
