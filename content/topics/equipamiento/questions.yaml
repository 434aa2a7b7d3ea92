- id: equipamiento-001
  section: Quién debe llevar casco
  text: Como norma general, ¿en qué vías es obligatorio el casco de protección para el conductor de una motocicleta?
  options:
    - wrong: En las interurbanas; en las urbanas es aconsejable.
    - right: En todas, sean urbanas o interurbanas.
    - wrong: En las de límite superior a 30 km/h, sean urbanas o interurbanas.
  explanation: >-
    El casco se exige en todo tipo de vías, sin que importen el límite de velocidad ni la duración del
    trayecto. En una calle tranquila también hay bordillos, cruces y coches contra los que golpearse la
    cabeza.
  sources: [RGC art. 118.1.a]
  frequent: true

- id: equipamiento-024
  section: Cuidado del casco
  text: Su casco ha recibido un golpe fuerte en una caída, pero por fuera parece intacto. ¿Debe sustituirlo?
  options:
    - wrong: No; si la carcasa no tiene grietas, protege igual.
    - wrong: No; puede repararse cambiando el acolchado.
    - right: Sí; puede tener daños internos que no se ven.
  explanation: >-
    El casco absorbe el golpe aplastando una capa interior que no recupera su forma. Aunque no se vean
    grietas, puede haber perdido su capacidad de proteger, y cambiar el acolchado no repara esa capa.
  frequent: true

- id: equipamiento-041
  section: Ropa y protecciones
  text: ¿Qué indumentaria protege mejor de la abrasión si el motorista se desliza por el asfalto?
  options:
    - wrong: Un conjunto de tela vaquera gruesa, con forro.
    - right: Un mono de cuero.
    - wrong: Un traje de fibra sintética, impermeable y acolchado.
  explanation: >-
    El cuero es el material que más aguanta el roce, y un mono, o traje integral, cubre todo el cuerpo
    sin subirse durante el arrastre. La tela vaquera corriente se rompe enseguida, y los tejidos
    sintéticos aíslan bien del agua, pero resisten menos el asfalto.
  frequent: true

- id: equipamiento-002
  section: Quién debe llevar casco
  text: Un adulto viaja en el sidecar de una motocicleta sin estructura de autoprotección. ¿Debe llevar casco de protección?
  options:
    - wrong: No; en el sidecar es aconsejable.
    - wrong: No, salvo en vías interurbanas.
    - right: Sí, tanto en poblado como fuera de él.
  explanation: >-
    La obligación alcanza al conductor y a los pasajeros de las motocicletas con sidecar, vayan donde
    vayan sentados y en todas las vías. La tercera rueda no impide que el ocupante salga despedido en un
    choque o en un vuelco.
  sources: [RGC art. 118.1.a]
  frequent: true

- id: equipamiento-101
  section: Quién debe llevar casco
  text: En caso de accidente, la eficacia del casco de protección es...
  options:
    - wrong: mayor para el conductor, que va delante.
    - right: la misma para el conductor y para el acompañante.
    - wrong: mayor para el acompañante, que va más alto.
  explanation: >-
    Los dos ocupantes pueden golpearse la cabeza contra el suelo o contra otro vehículo, y el casco los
    protege por igual. Ir detrás no resguarda de nada: el pasajero necesita un casco tan bueno y tan bien
    abrochado como el del conductor.
  frequent: true

- id: equipamiento-006
  section: Quién debe llevar casco
  text: ¿Qué lesiones causan más muertes entre los motoristas que sufren un accidente sin casco?
  options:
    - wrong: Las del tórax y el abdomen.
    - wrong: Las de la columna vertebral.
    - right: Las de la cabeza.
  explanation: >-
    Los golpes en el cráneo y el cerebro son la principal causa de muerte de quienes caen sin casco. El
    tórax y la columna también pueden sufrir daños graves, pero ninguna prenda salva tantas vidas como el
    casco.

- id: equipamiento-007
  section: Quién debe llevar casco
  text: Una caída en motocicleta a unos 25 km/h y sin casco de protección, ¿puede causar una lesión cerebral grave?
  options:
    - wrong: No; como mucho, heridas y abrasiones.
    - right: Sí.
      was: Sí, e incluso una caída con la moto parada.
    - wrong: No; ese riesgo empieza hacia los 50 km/h.
  explanation: >-
    La altura desde la que cae la cabeza basta para fracturar el cráneo contra el asfalto o un bordillo. Puede
    ocurrir incluso con la moto parada, y por eso el casco es tan útil en los trayectos lentos de ciudad.

- id: equipamiento-102
  section: Quién debe llevar casco
  text: Además de amortiguar los golpes, ¿qué función cumple un casco integral en una caída?
  options:
    - wrong: Inmovilizar las vértebras del cuello.
    - right: Evitar abrasiones en la cara y en la cabeza.
    - wrong: Frenar el deslizamiento sobre el asfalto.
  explanation: >-
    La carcasa impide que la cara y la cabeza rocen con el suelo y que penetren piedras u objetos
    cortantes. Es lisa precisamente para resbalar y no engancharse. El casco no sujeta el cuello, que
    sigue moviéndose con libertad.

- id: equipamiento-008
  section: Homologación, talla y cierre
  text: El casco de protección que se utiliza para conducir una motocicleta debe estar...
  options:
    - wrong: homologado o, en su defecto, certificado por su fabricante.
    - wrong: homologado, solo en vías interurbanas.
    - right: homologado conforme al Reglamento UNECE R22.
  explanation: >-
    Desde el 1 de octubre de 2026, la norma exige en moto, y en todas las vías, un casco homologado
    conforme al Reglamento UNECE R22. La fórmula anterior, «homologado o certificado», ya no vale para
    las motocicletas.
  sources: [RGC art. 118.1.a]
  reform: true
  frequent: true

- id: equipamiento-009
  section: Homologación, talla y cierre
  text: Le prestan un casco integral de su talla y en buen estado, pero sin homologar. ¿Puede circular con él en motocicleta?
  options:
    - right: No, en ninguna vía.
    - wrong: Sí, por ser integral.
    - wrong: Sí, en poblado y bien abrochado.
  explanation: >-
    Lo que hace legal un casco es la homologación, no su forma ni su aspecto. Sin ella no hay garantía de
    que absorba un golpe, aunque sea integral y parezca nuevo, y no sirve ni en ciudad ni en carretera.
  sources: [RGC art. 118.1.a]

- id: equipamiento-010
  section: Homologación, talla y cierre
  text: ¿Cumple la norma el motorista que circula por ciudad con un casco homologado, puesto como en la imagen?
  picture:
    name: gear-strap-undone
    alt: Una cabeza de perfil con un casco azul abierto. Los dos extremos de la correa cuelgan separados junto al cuello.
  options:
    - right: No; tiene que llevarlo siempre bien abrochado.
    - wrong: Sí; abrocharlo es solo aconsejable.
    - wrong: Sí; en poblado basta con llevarlo puesto.
  explanation: >-
    La norma pide expresamente que el casco vaya adecuadamente abrochado, en todo tipo de vías y a
    cualquier velocidad. Con la correa suelta, hasta un casco ajustado puede salir despedido en el primer
    impacto, y es como no llevarlo.
  sources: [RGC art. 118.1.a, LSV art. 76.h]
  frequent: true

- id: equipamiento-011
  section: Homologación, talla y cierre
  text: Al probarse un casco, sabrá que es de su talla si...
  options:
    - wrong: queda algo holgado, para que ventile.
    - wrong: presiona la frente, ya que luego cederá.
    - right: ajusta por igual, sin moverse ni hacer daño.
  explanation: >-
    El casco debe sujetar toda la cabeza de manera uniforme. Si queda holgado, gira con el viento y puede
    salirse en una caída; si aprieta en algún punto, acaba causando dolor y distrae. El aire debe entrar
    por las tomas de ventilación.
  frequent: true

- id: equipamiento-014
  section: Tipos de casco
  text: ¿Cuál de los cascos de la imagen ofrece más protección en una caída?
  picture:
    name: gear-helmets-numbered
    alt: Tres cascos de perfil. El 1 deja la cara al aire; el 2 es de una pieza y rodea la barbilla; el 3 lleva la parte delantera levantada sobre la frente.
  options:
    - wrong: El número 1.
    - right: El número 2.
    - wrong: El número 3.
  explanation: >-
    El casco integral es el que más protege, porque su mentonera fija forma una sola pieza con el resto y
    cubre el cráneo, la cara y la mandíbula. El abierto deja la barbilla al aire, y el modular levantado
    también.
  frequent: true

- id: equipamiento-103
  section: Tipos de casco
  text: ¿Qué nombre recibe el tipo de casco de protección de la imagen?
  picture:
    name: gear-helmet-jet
    alt: Una cabeza de perfil con un casco azul sin pantalla, que cubre el cráneo y las orejas y deja al aire la cara y la barbilla.
  options:
    - wrong: Integral.
    - right: Convencional.
    - wrong: Modular.
  explanation: >-
    El examen llama convencional al casco abierto o jet, el que no tiene mentonera. El integral rodea la
    barbilla con una pieza fija, y el modular lleva una mentonera que se puede levantar.

- id: equipamiento-015
  section: Tipos de casco
  text: El casco de la imagen está homologado. ¿Está permitido usarlo para circular en motocicleta por una autovía?
  picture:
    name: gear-helmet-jet
    alt: Una cabeza de perfil con un casco azul sin pantalla, que cubre el cráneo y las orejas y deja al aire la cara y la barbilla.
  options:
    - wrong: No; allí se exige un casco integral.
    - wrong: Sí, siempre que se le añadan gafas o una visera.
    - right: Sí, siempre que se lleve bien abrochado.
  explanation: >-
    La norma exige que el casco esté homologado y abrochado, pero no impone un tipo según la vía. El
    abierto o jet es legal también en autovía, con gafas o sin ellas, aunque el integral es mucho más
    aconsejable.
  sources: [RGC art. 118.1.a]

- id: equipamiento-016
  section: Tipos de casco
  text: Frente a un casco integral, el principal inconveniente de uno convencional o jet es que...
  options:
    - wrong: disminuye el campo de visión lateral.
    - wrong: deja la nuca y las sienes al descubierto.
    - right: no protege la mandíbula.
  explanation: >-
    El casco jet cubre el cráneo, con las sienes y la nuca, y deja un campo de visión amplio. Lo que le
    falta es la mentonera: la barbilla y la cara, que reciben muchos de los golpes, quedan expuestas al
    impacto y al roce.

- id: equipamiento-017
  section: Tipos de casco
  text: Si circula con un casco modular en la posición de la imagen, ¿va tan protegido como con él cerrado?
  picture:
    name: gear-helmet-modular
    alt: Una cabeza de perfil con un casco amarillo abrochado, con la mentonera y la pantalla levantadas por encima de la frente.
  options:
    - right: No; la cara y la barbilla quedan expuestas.
    - wrong: Sí; lo garantiza su homologación.
    - wrong: No; la nuca queda al descubierto.
  explanation: >-
    Un casco modular o abatible da toda su protección con la mentonera bajada y bloqueada. Levantada,
    sigue cubriendo el cráneo y la nuca, pero deja la cara al aire como un casco abierto, por muy
    homologado que esté.

- id: equipamiento-018
  section: Pantalla y gafas
  text: La visera de su casco está muy rayada, aunque no tiene grietas. ¿Qué debe hacer?
  options:
    - wrong: Pulirla a fondo.
    - wrong: Reservarla para circular de día.
    - right: Sustituirla por otra nueva.
  explanation: >-
    Las rayas restan nitidez de día y todavía más de noche, así que la pantalla debe cambiarse aunque no
    esté rota. Pulirla con abrasivos estropea su superficie y sus tratamientos, y puede deformar la
    imagen.
  frequent: true

- id: equipamiento-019
  section: Pantalla y gafas
  text: ¿Por qué una visera rayada resulta especialmente peligrosa de noche?
  options:
    - wrong: Porque se empaña antes con el frío.
    - right: Porque dispersa la luz de los faros y deslumbra.
    - wrong: Porque oscurece, igual que una ahumada.
  explanation: >-
    Cada arañazo desvía la luz de los faros y de las farolas y crea halos y destellos que tapan la
    calzada. No es que deje pasar menos luz, como una pantalla ahumada. El vaho es otro problema: depende
    de la humedad y de la ventilación.

- id: equipamiento-020
  section: Pantalla y gafas
  text: ¿Es aconsejable conducir de noche con una visera como la de la imagen?
  picture:
    name: gear-helmet-full
    alt: Un casco integral rojo, de perfil, con la pantalla bajada y de color gris muy oscuro.
  options:
    - right: No; hace más difícil ver peatones y obstáculos.
    - wrong: Sí, porque disminuye el deslumbramiento.
    - wrong: No, salvo en las vías con alumbrado público.
  explanation: >-
    Una pantalla oscura quita parte de la poca luz que hay de noche, incluso en calles con farolas.
    Atenúa los faros, pero también oculta baches, peatones y animales. De noche se usa una pantalla
    transparente y limpia.

- id: equipamiento-021
  section: Pantalla y gafas
  text: Para que la visera no se empañe en un día frío y lluvioso, conviene que el casco...
  options:
    - right: tenga buena ventilación y pantalla antivaho.
    - wrong: cierre herméticamente.
    - wrong: lleve un forro grueso, que conserve el calor interior.
  explanation: >-
    El vaho aparece cuando la humedad del aliento se condensa en la pantalla fría. Se combate renovando
    el aire y con una lámina o un tratamiento antivaho. Un casco cerrado del todo o muy abrigado retiene
    dentro ese aire húmedo y lo empeora.
  frequent: true

- id: equipamiento-022
  section: Pantalla y gafas
  text: Si su casco homologado no está provisto de visera, el uso de gafas de protección es...
  options:
    - right: aconsejable, pero no obligatorio.
    - wrong: obligatorio en vías interurbanas.
    - wrong: obligatorio, igual que el del casco.
  explanation: >-
    Las gafas no figuran entre los elementos de protección obligatorios en ninguna vía. Aun así conviene
    llevarlas, porque el viento, el polvo o un insecto pueden obligar a cerrar los ojos incluso a poca
    velocidad.
  sources: [RGC art. 118.1]

- id: equipamiento-023
  section: Pantalla y gafas
  text: ¿Cómo deben ser unas buenas gafas para conducir una motocicleta?
  options:
    - wrong: De vidrio, que se raya menos, y con montura rígida.
    - right: Inastillables, antivaho y con un campo de visión amplio.
    - wrong: Oscuras y con laterales opacos, contra los reflejos.
  explanation: >-
    Las gafas deben aguantar el impacto de una piedra sin romperse en astillas, resistir las rayas, no
    empañarse y dejar ver hacia los lados. El vidrio puede herir los ojos, y unos laterales opacos
    ocultan lo que llega por los cruces.
  frequent: true

- id: equipamiento-028
  section: Guantes
  text: ¿Dónde es obligatorio llevar guantes de protección al conducir una motocicleta?
  picture:
    name: gear-gloves
    alt: Un par de guantes de moto con refuerzos en los nudillos y puño largo.
  options:
    - wrong: En todo tipo de vías.
    - wrong: En ninguna vía, aunque son aconsejables.
    - right: En las vías interurbanas.
  explanation: >-
    Desde el 1 de octubre de 2026, los guantes de protección son obligatorios en las vías interurbanas,
    es decir, fuera de poblado. Antes eran un simple consejo. Lo que se exige en todas las vías es el
    casco y el calzado cerrado.
  sources: [RGC art. 118.1.b]
  reform: true
  frequent: true

- id: equipamiento-029
  section: Guantes
  text: Fuera de poblado, ¿tiene que llevar guantes el acompañante de una motocicleta?
  options:
    - wrong: No; se exigen a quien maneja los mandos.
    - wrong: No, salvo que sea menor de edad.
    - right: Sí.
      was: Sí, igual que el conductor.
  explanation: >-
    Fuera de poblado, los guantes de protección se exigen al conductor y al pasajero, tenga la edad que
    tenga. No se piden para manejar los mandos, sino porque cualquiera que cae apoya las manos por
    instinto.
  sources: [RGC art. 118.1.b]
  reform: true

- id: equipamiento-030
  section: Guantes
  text: Circula en motocicleta por una vía urbana con casco y calzado cerrado, pero sin guantes. ¿Incumple el Reglamento General de Circulación?
  options:
    - wrong: Sí; se exigen en las mismas vías que el casco.
    - wrong: Sí, si la motocicleta supera los 125 cm³.
    - right: No, aunque es aconsejable llevarlos.
  explanation: >-
    La obligación de llevar guantes se limita a las vías interurbanas y no depende de la cilindrada. En
    ciudad siguen siendo una recomendación, muy sensata: el asfalto de una calle quema la piel igual que
    el de una carretera.
  sources: [RGC art. 118.1.b]
  reform: true

- id: equipamiento-032
  section: Guantes
  text: Los guantes más adecuados para conducir una motocicleta son los de...
  options:
    - right: cuero flexible, con refuerzos.
    - wrong: cuero grueso y rígido.
    - wrong: tejido sintético fino, que da más tacto.
  explanation: >-
    El cuero flexible, mejor con forro natural, resiste el roce con el asfalto y permite agarrar con
    firmeza y notar los mandos. Un guante rígido estorba al frenar, y uno de tejido fino se deshace en
    cuanto toca el suelo.
  frequent: true

- id: equipamiento-033
  section: Guantes
  text: ¿Qué inconveniente tienen unos guantes demasiado gruesos?
  options:
    - right: Restan tacto para manejar el freno y el embrague.
    - wrong: Resisten peor la abrasión.
    - wrong: Transmiten más las vibraciones del manillar.
  explanation: >-
    Con demasiado grosor cuesta notar los mandos y dosificar el freno, el embrague y el acelerador. El
    problema no es de protección ni de vibraciones, sino de precisión: deben abrigar sin impedir mover
    bien los dedos.

- id: equipamiento-035
  section: Calzado
  text: ¿Está permitido conducir una motocicleta por ciudad con sandalias que dejan los dedos al aire?
  options:
    - right: No.
      was: No, ni en ciudad ni en carretera.
    - wrong: Sí; se prohíben solo en carretera.
    - wrong: Sí, si van sujetas al tobillo.
  explanation: >-
    Desde el 1 de octubre de 2026 hay que llevar calzado cerrado, que cubra todo el pie, en todo tipo de
    vías. Unas chanclas o unas sandalias no cumplen, por bien sujetas que vayan. Los que se exigen solo
    fuera de poblado son los guantes.
  sources: [RGC art. 118.1.c]
  reform: true
  frequent: true

- id: equipamiento-036
  section: Calzado
  text: ¿Con qué calzado de la imagen está permitido conducir una motocicleta por carretera?
  picture:
    name: gear-footwear-numbered
    alt: Tres pies calzados. El 1 lleva una bota alta; el 2, un zapato bajo de cordones; el 3, una sandalia de tiras.
  options:
    - wrong: Solo con el 1.
    - right: Con el 1 y con el 2.
    - wrong: Con cualquiera de los tres.
  explanation: >-
    Lo obligatorio es que el calzado sea cerrado y cubra todo el pie, y eso lo cumplen tanto la bota como
    el zapato. Las botas no se exigen para circular, ni siquiera fuera de poblado. La sandalia deja el
    pie al aire y no vale en ninguna vía.
  sources: [RGC art. 118.1.c]
  reform: true

- id: equipamiento-038
  section: Calzado
  text: Para un trayecto corto en motocicleta por ciudad, ¿qué calzado de la imagen es el más aconsejable?
  picture:
    name: gear-footwear-numbered
    alt: Tres pies calzados. El 1 lleva una bota alta; el 2, un zapato bajo de cordones; el 3, una sandalia de tiras.
  options:
    - right: El 1, porque protege el tobillo.
    - wrong: El 2, porque deja más libre el tobillo para cambiar.
    - wrong: El 1 o el 2, indistintamente.
  explanation: >-
    La bota es lo más aconsejable en cualquier trayecto, porque sujeta y protege el tobillo y no se sale
    en una caída. El zapato cerrado es legal, pero deja el tobillo expuesto, y la sandalia ni siquiera
    está permitida.
  sources: [RGC art. 118.1.c]

- id: equipamiento-039
  section: Calzado
  text: Unas buenas botas para ir en motocicleta deben ser...
  options:
    - wrong: amplias, altas y de suela plana.
    - wrong: ligeras, flexibles y de caña baja.
    - right: ajustadas, altas y con un tacón bajo.
  explanation: >-
    La bota debe ser de cuero, ir ajustada y cubrir el tobillo, con suela antideslizante y un pequeño
    tacón que asiente el pie en la estribera. Si es amplia, se sale en una caída; si es baja, deja el
    tobillo sin protección.
  frequent: true

- id: equipamiento-040
  section: Calzado
  text: Como norma general, ¿qué indumentaria es obligatoria para el conductor y el acompañante de una motocicleta fuera de poblado?
  options:
    - right: Casco, guantes de protección y calzado cerrado.
    - wrong: Casco, guantes y chaqueta con protecciones.
    - wrong: Casco, guantes y botas por encima del tobillo.
  explanation: >-
    En una vía interurbana se suman tres obligaciones, iguales para los dos ocupantes: casco homologado y
    abrochado, guantes de protección y calzado cerrado. Las botas y la chaqueta con protecciones son muy
    recomendables, pero voluntarias.
  sources: [RGC art. 118.1]
  reform: true

- id: equipamiento-042
  section: Ropa y protecciones
  text: Para el conductor y el acompañante de una motocicleta, llevar un traje con protecciones es...
  options:
    - wrong: obligatorio fuera de poblado.
    - wrong: aconsejable solo en los viajes por carretera.
    - right: aconsejable en todos los trayectos.
  explanation: >-
    La norma no exige chaqueta ni pantalón de moto para circular por ninguna vía, pero conviene que
    conductor y pasajero los lleven siempre. También en ciudad y a poca velocidad una caída causa
    quemaduras y fracturas.
  sources: [RGC art. 118.1]
  frequent: true

- id: equipamiento-043
  section: Ropa y protecciones
  text: ¿Conviene que la chaqueta de moto quede ajustada al cuerpo?
  options:
    - wrong: No; holgada amortigua mejor los golpes.
    - right: Sí, mientras permita moverse con libertad.
    - wrong: No; ceñida aumenta el consumo de carburante.
  explanation: >-
    Una chaqueta ajustada mantiene las protecciones en su sitio y ofrece menos resistencia al aire, así
    que también ahorra gasolina. Si sobra tela, se hincha y aletea con el viento, cansa y deja que los
    protectores se desplacen en la caída.

- id: equipamiento-104
  section: Ropa y protecciones
  text: ¿Para qué sirve la faja que usan muchos motoristas en los viajes largos?
  options:
    - wrong: Para proteger la columna de los impactos, en lugar de la espaldera.
    - right: Para proteger la zona lumbar del frío y de las vibraciones.
    - wrong: Para que el acompañante se sujete a ella en las frenadas.
  explanation: >-
    La faja abriga los riñones y sujeta la parte baja de la espalda, que sufre con los baches y las
    vibraciones, y así retrasa el cansancio. Es una prenda blanda: de los golpes en la columna se encarga
    la espaldera.

- id: equipamiento-044
  section: Ropa y protecciones
  text: El casco, los guantes, las botas y el traje del motorista son elementos de seguridad...
  options:
    - wrong: activa, porque ayudan a evitar el accidente.
    - right: pasiva, porque reducen las lesiones.
    - wrong: pasiva, porque evitan el accidente.
  explanation: >-
    La seguridad pasiva es la que limita los daños cuando el accidente ya se ha producido, y esa es la
    misión del equipamiento. La activa, como los frenos o los neumáticos, es la que ayuda a que el
    accidente no ocurra.
  frequent: true

- id: equipamiento-045
  section: Ropa y protecciones
  text: ¿Para qué sirve un chaleco con airbag para motoristas?
  options:
    - right: Para amortiguar los golpes en el tórax y la espalda.
    - wrong: Para proteger la cabeza y la cara.
    - wrong: Para evitar abrasiones en brazos y piernas.
  explanation: >-
    El airbag se infla en una fracción de segundo y protege el tronco, sobre todo el pecho y la columna.
    Es un complemento aconsejable: no cubre la cabeza ni las extremidades, así que no sustituye al casco
    ni al traje.

- id: equipamiento-047
  section: Hacerse ver y chaleco reflectante
  text: Para que los demás conductores le vean antes, conviene que el casco y la indumentaria sean...
  options:
    - right: de colores claros o vivos, con reflectantes.
    - wrong: oscuros de día, por contraste, y claros de noche.
    - wrong: de tonos mates, para no producir reflejos.
  explanation: >-
    La silueta de un motorista es estrecha y pasa inadvertida con facilidad. Los colores claros o vivos
    destacan también de día, y los reflectantes devuelven de noche la luz de los faros. Los tonos oscuros
    o apagados se confunden con el asfalto.
  frequent: true

- id: equipamiento-049
  section: Hacerse ver y chaleco reflectante
  text: Su motocicleta se avería de día, fuera de poblado, y usted se baja de ella en el arcén. ¿Debe ponerse el chaleco reflectante?
  options:
    - right: Sí, aunque haya buena visibilidad.
    - wrong: No; se exige al pisar la calzada.
    - wrong: No; las motocicletas están exentas.
  explanation: >-
    Desde el 1 de octubre de 2026, el conductor de una moto debe usar el chaleco de alta visibilidad
    cuando se baja y ocupa la calzada o el arcén de una vía interurbana, de día o de noche. Antes, las
    motocicletas quedaban fuera de esta obligación.
  sources: [RGC art. 118.4]
  reform: true
  frequent: true

- id: equipamiento-050
  section: Hacerse ver y chaleco reflectante
  text: En un viaje particular, ¿cuándo está obligado el conductor de una motocicleta a usar la prenda de la imagen?
  picture:
    name: gear-vest
    alt: Un chaleco amarillo fluorescente con bandas reflectantes.
  options:
    - wrong: Mientras conduce de noche por una vía interurbana.
    - wrong: Cada vez que se baja de la moto, también en vía urbana.
    - right: Al bajarse y ocupar la calzada o el arcén de una vía interurbana.
  explanation: >-
    A quien no conduce por trabajo, el chaleco se le exige cuando está a pie en la calzada o el arcén,
    fuera de poblado. Ponérselo para circular de noche o al bajarse en una calle es una buena idea, pero
    no una obligación.
  sources: [RGC art. 118.4]
  reform: true

- id: equipamiento-051
  section: Hacerse ver y chaleco reflectante
  text: Un repartidor que trabaja en motocicleta debe circular con chaleco reflectante de alta visibilidad...
  options:
    - wrong: entre la puesta y la salida del sol.
    - right: siempre, en todo tipo de vías.
    - wrong: solo en vías interurbanas.
  explanation: >-
    Quien desarrolla su actividad profesional circulando en moto debe llevar puesto el chaleco mientras
    circula, también en ciudad y a pleno día. Es una obligación nueva, distinta de la de ponérselo al
    bajarse en carretera.
  sources: [RGC art. 118.4]
  reform: true

- id: equipamiento-105
  section: Otros vehículos y exenciones
  text: ¿Está permitido conducir una motocicleta sin casco de protección?
  options:
    - right: No, salvo que tenga estructura de autoprotección y cinturón, y así conste en su tarjeta.
    - wrong: No, la obligación no admite exenciones por las características del vehículo.
    - wrong: No, salvo que esté provista de sidecar o tenga tres ruedas y se circule por vías urbanas.
  explanation: >-
    Existe una única exención: que el vehículo tenga estructura de autoprotección y cinturones, y que
    figuren en su tarjeta de inspección técnica. Un techo añadido como accesorio no basta, y tampoco
    llevar sidecar o tres ruedas.
  sources: [RGC art. 118.1]
  frequent: true

- id: equipamiento-053
  section: Otros vehículos y exenciones
  text: ¿Qué está obligado a usar el conductor de una motocicleta con estructura de autoprotección y cinturón, si así consta en la tarjeta de inspección técnica?
  options:
    - right: El cinturón, en todas las vías.
    - wrong: El casco y el cinturón, en todas las vías.
    - wrong: El cinturón en poblado y el casco fuera de él.
  explanation: >-
    Cuando la estructura y los cinturones constan en la tarjeta de inspección técnica, el casco deja de
    ser obligatorio. A cambio, hay que llevar el cinturón en todo tipo de vías, porque es lo que mantiene
    el cuerpo dentro de la estructura.
  sources: [RGC art. 118.1]

- id: equipamiento-052
  section: Otros vehículos y exenciones
  text: Un motorista tiene un certificado médico que desaconseja el uso del casco. ¿Puede circular sin él?
  options:
    - wrong: Sí, llevando el certificado.
    - wrong: Sí, en las vías urbanas.
    - right: No; esa exención se ha suprimido.
  explanation: >-
    La exención del casco por razones médicas desapareció el 1 de octubre de 2026, de modo que ningún
    certificado permite ir sin él, tampoco en ciudad. La que se mantiene es la del cinturón de seguridad.
  sources: [RGC art. 118.1.a, RGC art. 119.1.b, RGC art. 119.3]
  reform: true

- id: equipamiento-106
  section: Otros vehículos y exenciones
  text: En un ciclomotor de dos ruedas sin estructura de autoprotección, ¿es obligatorio el casco de protección?
  options:
    - right: Sí, para el conductor y el acompañante, en todas las vías.
    - wrong: Sí, para el conductor; para el acompañante es aconsejable.
    - wrong: No en las vías urbanas, a partir de los 16 años, como en bicicleta.
  explanation: >-
    El ciclomotor sigue la regla de la motocicleta: sus dos ocupantes llevan casco, bien abrochado,
    dentro y fuera de poblado. Que no pase de 45 km/h no lo equipara a una bicicleta.
  sources: [RGC art. 118.1.a]

- id: equipamiento-056
  section: Otros vehículos y exenciones
  text: Para circular fuera de poblado en un quad sin estructura de autoprotección, se exige llevar...
  options:
    - wrong: casco; los guantes y el calzado cerrado son aconsejables.
    - right: casco, guantes y calzado cerrado.
    - wrong: casco y calzado cerrado, sin más.
  explanation: >-
    Los quads, los vehículos de tres ruedas y los cuadriciclos sin estructura ni cinturones siguen las
    mismas reglas que las motos: casco y calzado cerrado en todas las vías, y guantes en las
    interurbanas. Tener cuatro ruedas no evita salir despedido.
  sources: [RGC art. 118.1]
  reform: true

- id: equipamiento-107
  section: Quién debe llevar casco
  text: Usted conduce con casco de protección, pero su acompañante, de 25 años, no lo lleva. ¿Pueden sancionarle a usted por ello?
  options:
    - wrong: No, porque un adulto responde de sus propias infracciones.
    - wrong: No, salvo que la motocicleta esté a su nombre.
    - right: Sí.
      was: Sí, aunque la motocicleta sea de otra persona.
  explanation: >-
    La ley hace responsable al conductor de que el pasajero no use el casco, tenga este la edad que
    tenga y sea quien sea el titular de la moto. Los agentes pueden, además, inmovilizarla.
  sources: [LSV art. 82.a, LSV art. 104.1.c]
  frequent: true

- id: equipamiento-108
  section: Quién debe llevar casco
  text: Según las cifras que se manejan en seguridad vial, el casco de protección disminuye las lesiones mortales de los motoristas en torno a...
  options:
    - wrong: un 10 %.
    - right: un 30 %.
    - wrong: un 90 %.
  explanation: >-
    Se calcula que el casco evita alrededor de un tercio de las muertes, porque protege de las lesiones
    más letales, las de la cabeza. No evita casi todas: el tórax y el resto del cuerpo siguen expuestos.

- id: equipamiento-109
  section: Cuidado del casco
  text: ¿Es aconsejable pintar un casco de protección de plástico o cubrirlo de adhesivos?
  options:
    - right: No, salvo con productos que admita su fabricante.
    - wrong: Sí, porque esa capa retrasa el envejecimiento de la carcasa.
    - wrong: Sí, siempre que la visera y las tomas de aire queden libres.
  explanation: >-
    Los disolventes de muchas pinturas y pegamentos atacan el plástico y lo vuelven frágil sin que se
    note por fuera. Da igual en qué parte de la carcasa se apliquen: solo deben usarse los que el
    fabricante dé por compatibles.

- id: equipamiento-111
  section: Calzado
  text: Su acompañante quiere subir a la motocicleta con chanclas para un trayecto por vías urbanas. ¿Está permitido?
  options:
    - wrong: Sí; al acompañante se le exige calzado cerrado en las vías interurbanas, pero no en las urbanas.
    - right: No; debe llevar calzado cerrado que cubra todo el pie.
    - wrong: No; debe llevar calzado que cubra también el tobillo.
  explanation: >-
    El calzado cerrado se exige al conductor y al pasajero en todo tipo de vías. Basta con que cubra todo
    el pie: las botas son aconsejables, pero no obligatorias. Lo que se exige solo fuera de poblado son
    los guantes.
  sources: [RGC art. 118.1.c, RGC art. 118.1.b]
  reform: true
