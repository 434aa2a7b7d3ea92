- id: equipamiento-001
  section: Quién debe llevar casco
  text: Como norma general, ¿en qué vías es obligatorio el casco para el conductor de una motocicleta?
  options:
    - wrong: En las interurbanas; en las urbanas es aconsejable.
    - right: En todas, sean urbanas o interurbanas.
    - wrong: Solo en las de límite superior a 30 km/h.
  explanation: >-
    El casco se exige en todo tipo de vías, sin que importen el límite de velocidad ni la duración del
    trayecto. En una calle tranquila también hay bordillos, cruces y coches contra los que golpearse la
    cabeza.
  sources: [RGC art. 118.1.a]

- id: equipamiento-002
  section: Quién debe llevar casco
  text: Un adulto viaja en el sidecar de una motocicleta sin estructura de autoprotección. ¿Debe llevar casco?
  options:
    - wrong: No, si el sidecar tiene parabrisas.
    - wrong: Sí, pero solo cuando circulen fuera de poblado.
    - right: Sí, tanto en poblado como fuera de él.
  explanation: >-
    La obligación alcanza al conductor y a los pasajeros de las motocicletas con sidecar, en todas las
    vías. Ni la tercera rueda ni un parabrisas impiden que el ocupante salga despedido en un choque o en
    un vuelco.
  sources: [RGC art. 118.1.a]

- id: equipamiento-004
  section: Quién debe llevar casco
  text: Un agente detiene una motocicleta porque el pasajero no lleva el casco obligatorio. ¿Puede inmovilizarla?
  options:
    - wrong: No; debe limitarse a denunciar.
    - right: Sí, aunque el conductor lleve puesto el suyo.
    - wrong: Sí, pero solo si el pasajero es un menor.
  explanation: >-
    La falta de casco permite inmovilizar la moto, tanto si quien no lo lleva es el conductor como si es
    el pasajero, tenga la edad que tenga. La medida se suma a la denuncia y evita que el viaje siga con
    ese riesgo.
  sources: [LSV art. 104.1.c]

- id: equipamiento-005
  section: Quién debe llevar casco
  text: Circular en motocicleta sin el casco obligatorio es una infracción...
  options:
    - wrong: leve, con multa de hasta 100 euros.
    - right: grave, con multa de 200 euros.
    - wrong: muy grave, con multa de 500 euros.
  explanation: >-
    No usar el casco, o usarlo de forma inadecuada, es una infracción grave, y a las graves les
    corresponde una multa de 200 euros. Pese al riesgo que supone, la ley no la incluye entre las muy
    graves.
  sources: [LSV art. 76.h, LSV art. 80.1]

- id: equipamiento-006
  section: Quién debe llevar casco
  text: ¿Qué lesiones causan más muertes entre los motoristas que sufren un accidente sin casco?
  options:
    - wrong: Las del tórax y el abdomen.
    - wrong: Las de la columna vertebral.
    - right: Las de la cabeza.
  explanation: >-
    Los golpes en el cráneo y el cerebro son la principal causa de muerte de quienes caen sin casco. El
    tórax y la columna también pueden sufrir daños graves, pero ninguna prenda salva tantas vidas como
    el casco.

- id: equipamiento-007
  section: Quién debe llevar casco
  text: Una caída en motocicleta a unos 25 km/h y sin casco, ¿puede causar una lesión cerebral grave?
  options:
    - wrong: No; a esa velocidad el golpe es leve.
    - right: Sí, e incluso una caída con la moto parada.
    - wrong: Sí, pero solo si interviene otro vehículo.
  explanation: >-
    La altura desde la que cae la cabeza basta para fracturar el cráneo contra el asfalto o un bordillo.
    No hace falta ir deprisa ni chocar con nadie, y por eso el casco es tan útil en los trayectos lentos
    de ciudad.

- id: equipamiento-008
  section: Homologación, talla y cierre
  text: El casco que se utiliza para conducir una motocicleta debe estar...
  options:
    - wrong: homologado o, en su defecto, certificado por su fabricante.
    - wrong: anotado en la tarjeta de inspección técnica.
    - right: homologado conforme al Reglamento UNECE R22.
  explanation: >-
    Desde el 1 de octubre de 2026, la norma exige en moto un casco homologado conforme al Reglamento
    UNECE R22. La fórmula anterior, «homologado o certificado», ya no vale para las motocicletas, y el
    casco no se anota en ningún documento del vehículo.
  sources: [RGC art. 118.1.a]
  reform: true

- id: equipamiento-009
  section: Homologación, talla y cierre
  text: Le prestan un casco integral de su talla y en buen estado, pero sin homologar. ¿Puede circular con él en motocicleta?
  options:
    - right: No, en ninguna vía.
    - wrong: Sí, porque cubre toda la cabeza.
    - wrong: No en carretera, pero sí en poblado.
  explanation: >-
    Lo que hace legal un casco es la homologación, no su forma ni su aspecto. Sin ella no hay garantía
    de que absorba un golpe, aunque sea integral y parezca nuevo, y no sirve ni en ciudad ni en
    carretera.
  sources: [RGC art. 118.1.a]

- id: equipamiento-010
  section: Homologación, talla y cierre
  text: Un motorista circula por ciudad con un casco homologado, puesto como en la imagen. ¿Cumple la norma?
  picture:
    name: gear-strap-undone
    alt: Una cabeza de perfil con un casco azul abierto. Los dos extremos de la correa cuelgan separados junto al cuello.
  options:
    - right: No; tiene que llevarlo siempre bien abrochado.
    - wrong: Sí, si el casco le queda bien ajustado.
    - wrong: No, salvo que circule a menos de 30 km/h.
  explanation: >-
    La norma pide expresamente que el casco vaya adecuadamente abrochado, en todo tipo de vías y a
    cualquier velocidad. Con la correa suelta, hasta un casco ajustado puede salir despedido en el
    primer impacto, y es como no llevarlo.
  sources: [RGC art. 118.1.a, LSV art. 76.h]

- id: equipamiento-011
  section: Homologación, talla y cierre
  text: Al probarse un casco, sabrá que es de su talla si...
  options:
    - wrong: queda algo holgado y deja pasar el aire.
    - wrong: le presiona con fuerza la frente y las sienes.
    - right: ajusta por igual, sin moverse ni hacer daño.
  explanation: >-
    El casco debe sujetar toda la cabeza de manera uniforme. Si queda holgado, gira con el viento y
    puede salirse en una caída; si aprieta en algún punto, acaba causando dolor y distrae. El aire debe
    entrar por las tomas de ventilación.

- id: equipamiento-012
  section: Homologación, talla y cierre
  text: Va a llevar de pasajero a su hijo de nueve años. ¿Qué casco debe ponerle?
  options:
    - wrong: Uno de adulto, con la correa bien apretada.
    - right: Uno homologado y de su talla.
    - wrong: El de bicicleta, que pesa menos.
  explanation: >-
    Un niño necesita un casco de moto homologado, igual que un adulto, y de su medida. Uno grande se
    mueve y puede salirse por mucho que se apriete la correa, y el de bicicleta no está hecho ni
    homologado para ir en moto.
  sources: [RGC art. 12.2, RGC art. 118.1.a]

- id: equipamiento-013
  section: Homologación, talla y cierre
  text: ¿Cómo debe quedar la correa del casco una vez abrochada?
  options:
    - wrong: Tensa sobre la punta de la barbilla.
    - wrong: Holgada, para poder quitárselo sin soltarla.
    - right: Ceñida bajo la mandíbula, sin llegar a oprimir.
  explanation: >-
    La correa pasa por debajo de la mandíbula y debe quedar ajustada, dejando respirar y tragar con
    normalidad. Sobre la barbilla resbala, y si permite quitarse el casco sin soltarla, también dejará
    que se salga en una caída.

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
    El casco integral es el que más protege, porque su mentonera fija forma una sola pieza con el resto
    y cubre el cráneo, la cara y la mandíbula. El abierto deja la barbilla al aire, y el modular
    levantado también.

- id: equipamiento-015
  section: Tipos de casco
  text: El casco de la imagen está homologado. ¿Está permitido usarlo para circular en motocicleta por una autovía?
  picture:
    name: gear-helmet-jet
    alt: Una cabeza de perfil con un casco azul sin pantalla, que cubre el cráneo y las orejas y deja al aire la cara y la barbilla.
  options:
    - wrong: No; en esa vía se exige uno integral.
    - wrong: Sí, pero hay que añadir unas gafas.
    - right: Sí, siempre que se lleve bien abrochado.
  explanation: >-
    La norma exige que el casco esté homologado y abrochado, pero no impone un tipo según la vía. El
    abierto o jet es legal también en autovía, con gafas o sin ellas, aunque el integral es mucho más
    aconsejable.
  sources: [RGC art. 118.1.a]

- id: equipamiento-016
  section: Tipos de casco
  text: Frente a un casco integral, el principal inconveniente de uno abierto o jet es que...
  options:
    - wrong: reduce el campo de visión lateral.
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
    - wrong: Sí, si lleva la correa bien abrochada.
    - wrong: Sí, mientras circule por ciudad.
  explanation: >-
    Un casco modular o abatible da toda su protección con la mentonera bajada y bloqueada. Levantada,
    deja la cara descubierta como un casco abierto. La correa evita que el casco se salga, pero no cubre
    la mandíbula.

- id: equipamiento-018
  section: Pantalla y gafas
  text: La pantalla de su casco está muy rayada. ¿Qué debe hacer?
  options:
    - wrong: Pulirla con un producto abrasivo.
    - wrong: Conservarla mientras no tenga grietas.
    - right: Sustituirla por otra nueva.
  explanation: >-
    Las rayas restan nitidez de día y todavía más de noche, así que la pantalla debe cambiarse aunque
    no esté rota. Pulirla con abrasivos estropea su superficie y sus tratamientos, y puede deformar la imagen.

- id: equipamiento-019
  section: Pantalla y gafas
  text: ¿Por qué una pantalla rayada resulta especialmente peligrosa de noche?
  options:
    - wrong: Porque se empaña antes al bajar la temperatura.
    - right: Porque dispersa la luz de los faros y deslumbra.
    - wrong: Porque los vehículos parecen más pequeños.
  explanation: >-
    Cada arañazo desvía la luz de los faros y de las farolas y crea halos y destellos que tapan la
    calzada. El vaho es otro problema distinto: depende de la humedad y de la ventilación, no de las
    rayas.

- id: equipamiento-020
  section: Pantalla y gafas
  text: ¿Es aconsejable conducir de noche con una pantalla ahumada, como la de la imagen?
  picture:
    name: gear-helmet-full
    alt: Un casco integral rojo, de perfil, con la pantalla bajada y de color gris muy oscuro.
  options:
    - right: No; hace más difícil ver peatones y obstáculos.
    - wrong: Sí, porque evita que los faros deslumbren.
    - wrong: Sí, en las vías que tienen alumbrado público.
  explanation: >-
    Una pantalla oscura quita parte de la poca luz que hay de noche, incluso en calles con farolas.
    Atenúa los faros, pero también oculta baches, peatones y animales. De noche se usa una pantalla
    transparente y limpia.

- id: equipamiento-021
  section: Pantalla y gafas
  text: Para que la pantalla no se empañe en un día frío y lluvioso, conviene que el casco...
  options:
    - right: tenga buena ventilación y pantalla antivaho.
    - wrong: lleve bien cerradas todas las entradas de aire.
    - wrong: sea de una talla mayor que la habitual.
  explanation: >-
    El vaho aparece cuando la humedad del aliento se condensa en la pantalla fría. Se combate renovando
    el aire y con una lámina o un tratamiento antivaho. Cerrar las entradas de aire lo empeora, y un
    casco grande protege mal.

- id: equipamiento-022
  section: Pantalla y gafas
  text: Si su casco homologado no tiene pantalla, el uso de gafas de protección es...
  options:
    - right: aconsejable, pero no obligatorio.
    - wrong: obligatorio en vías interurbanas.
    - wrong: innecesario por debajo de 50 km/h.
  explanation: >-
    Las gafas no figuran entre los elementos de protección obligatorios en ninguna vía. Aun así conviene
    llevarlas, porque el viento, el polvo o un insecto pueden obligar a cerrar los ojos incluso a poca
    velocidad.
  sources: [RGC art. 118.1]

- id: equipamiento-023
  section: Pantalla y gafas
  text: ¿Cómo deben ser unas buenas gafas para conducir una motocicleta?
  options:
    - wrong: De vidrio fino, para ver con más nitidez.
    - right: Inastillables y con un campo de visión amplio.
    - wrong: Estrechas, para centrar la vista al frente.
  explanation: >-
    Las gafas deben aguantar el impacto de una piedra sin romperse en astillas, resistir las rayas, no
    empañarse y dejar ver hacia los lados. El vidrio fino puede herir los ojos, y una montura estrecha
    oculta lo que llega por los cruces.

- id: equipamiento-024
  section: Cuidado del casco
  text: Su casco ha recibido un golpe fuerte en una caída, pero por fuera parece intacto. ¿Debe sustituirlo?
  options:
    - wrong: No, mientras no aparezcan grietas.
    - wrong: No; basta con cambiar el acolchado.
    - right: Sí; puede tener daños internos que no se ven.
  explanation: >-
    El casco absorbe el golpe aplastando una capa interior que no recupera su forma. Aunque no se vean
    grietas, puede haber perdido su capacidad de proteger, y cambiar el acolchado no repara esa capa.

- id: equipamiento-025
  section: Cuidado del casco
  text: ¿Con qué conviene limpiar el exterior del casco y su pantalla?
  options:
    - right: Con agua, jabón neutro y un paño suave.
    - wrong: Con disolvente, si hay insectos.
    - wrong: Con un paño seco, frotando bien.
  explanation: >-
    El agua templada y el jabón neutro ablandan la suciedad sin atacar los materiales. Los disolventes
    pueden debilitar la carcasa sin que se note, y frotar en seco arrastra el polvo y raya la pantalla.

- id: equipamiento-026
  section: Cuidado del casco
  text: Decorar el casco con pinturas o adhesivos que no ha previsto su fabricante...
  options:
    - wrong: lo protege del envejecimiento por el sol.
    - right: puede debilitar la carcasa.
    - wrong: no afecta a su resistencia si es nuevo.
  explanation: >-
    Los disolventes de algunas pinturas y pegamentos atacan el material de la carcasa, sea nueva o
    vieja, y la vuelven más frágil. Lejos de protegerla, pueden además tapar una grieta. Deben usarse
    productos que admita el fabricante.

- id: equipamiento-027
  section: Cuidado del casco
  text: Un casco con muchos años de uso, que nunca ha recibido un golpe, ¿pierde capacidad de protección?
  options:
    - wrong: No, mientras conserve la etiqueta de homologación.
    - right: Sí, porque sus materiales envejecen.
    - wrong: No, si se guarda en su funda.
  explanation: >-
    El sol, el calor y el sudor degradan la carcasa y el relleno, y el acolchado cede hasta dejar el
    casco holgado. Ni la etiqueta ni la funda lo impiden: conviene renovarlo en el plazo que indique su
    fabricante.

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

- id: equipamiento-029
  section: Guantes
  text: Va a circular fuera de poblado con un pasajero en su motocicleta. ¿Tiene que llevar guantes también él?
  options:
    - wrong: No, porque no maneja los mandos.
    - wrong: Sí, pero solo si es menor de edad.
    - right: Sí, igual que el conductor.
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
    - wrong: Sí, si la moto supera los 125 cm³.
    - right: No, aunque es aconsejable llevarlos.
  explanation: >-
    La obligación de llevar guantes se limita a las vías interurbanas y no depende de la cilindrada. En
    ciudad siguen siendo una recomendación, muy sensata: el asfalto de una calle quema la piel igual que
    el de una carretera.
  sources: [RGC art. 118.1.b]
  reform: true

- id: equipamiento-031
  section: Guantes
  text: En pleno verano va a recorrer dos kilómetros de carretera entre dos pueblos. ¿Puede conducir su motocicleta sin guantes?
  options:
    - wrong: Sí, porque el trayecto es muy corto.
    - right: No; debe llevarlos aunque haga calor.
    - wrong: No, salvo que circule a menos de 45 km/h.
  explanation: >-
    Una carretera entre dos pueblos es una vía interurbana, y en ella los guantes de protección son
    obligatorios. No hay excepciones por calor, distancia o velocidad. Para el verano existen guantes de
    moto ventilados.
  sources: [RGC art. 118.1.b]
  reform: true

- id: equipamiento-032
  section: Guantes
  text: Los guantes más adecuados para conducir una motocicleta son los de...
  options:
    - right: cuero flexible, con refuerzos.
    - wrong: lana gruesa, que amortigua los golpes.
    - wrong: tela fina, que da más tacto.
  explanation: >-
    El cuero flexible resiste el roce con el asfalto y permite agarrar con firmeza y notar los mandos.
    La lana y la tela fina resbalan sobre los puños y se deshacen en cuanto tocan el suelo.

- id: equipamiento-033
  section: Guantes
  text: ¿Qué inconveniente tienen unos guantes demasiado gruesos?
  options:
    - right: Restan tacto para manejar el freno y el embrague.
    - wrong: Protegen peor del roce con el asfalto.
    - wrong: Transmiten más las vibraciones del manillar.
  explanation: >-
    Con demasiado grosor cuesta notar los mandos y dosificar el freno, el embrague y el acelerador. El
    problema no es de protección ni de vibraciones, sino de precisión: deben abrigar sin impedir mover
    bien los dedos.

- id: equipamiento-034
  section: Guantes
  text: Además de proteger en una caída, los guantes mejoran la seguridad porque...
  options:
    - wrong: dan más tacto que la mano desnuda.
    - wrong: evitan las oscilaciones del manillar.
    - right: evitan que el frío entumezca los dedos.
  explanation: >-
    Unas manos frías o mojadas pierden sensibilidad y tardan más en accionar los mandos. Los guantes las
    aíslan del viento y de la lluvia, aunque siempre quitan algo de tacto y no influyen en la
    estabilidad de la dirección.

- id: equipamiento-035
  section: Calzado
  text: ¿Está permitido conducir una motocicleta por ciudad con sandalias que dejan los dedos al aire?
  options:
    - right: No, ni en ciudad ni en carretera.
    - wrong: Sí, si van bien sujetas al tobillo.
    - wrong: Sí; solo está prohibido fuera de poblado.
  explanation: >-
    Desde el 1 de octubre de 2026 hay que llevar calzado cerrado, que cubra todo el pie, en todo tipo de
    vías. Unas chanclas o unas sandalias no cumplen, por bien sujetas que vayan. Los que se exigen solo
    fuera de poblado son los guantes.
  sources: [RGC art. 118.1.c]
  reform: true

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
    Lo obligatorio es que el calzado sea cerrado y cubra todo el pie, y eso lo cumplen tanto la bota
    como el zapato. Las botas no se exigen para circular, ni siquiera fuera de poblado. La sandalia deja
    el pie al aire y no vale en ninguna vía.
  sources: [RGC art. 118.1.c]
  reform: true

- id: equipamiento-037
  section: Calzado
  text: El pasajero de una motocicleta debe llevar calzado cerrado que cubra todo el pie...
  options:
    - wrong: únicamente en las vías interurbanas.
    - right: en cualquier vía por la que circule.
    - wrong: solo si el escape carece de protector.
  explanation: >-
    La regla del calzado es la misma para el conductor y para el pasajero, y rige dentro y fuera de
    poblado. No depende de cómo sea la moto: los pies del pasajero van cerca de la rueda y del escape, y
    sufren igual en una caída.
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
    - wrong: El 2, porque deja libre el tobillo.
    - wrong: El 3, porque da más tacto en los pedales.
  explanation: >-
    La bota es lo más aconsejable en cualquier trayecto, porque sujeta y protege el tobillo y no se sale
    en una caída. El zapato cerrado es legal, pero deja el tobillo expuesto, y la sandalia ni siquiera
    está permitida.
  sources: [RGC art. 118.1.c]

- id: equipamiento-039
  section: Calzado
  text: Unas buenas botas para ir en motocicleta deben ser...
  options:
    - wrong: holgadas, para que salgan con facilidad.
    - wrong: de suela lisa, para deslizar el pie.
    - right: ajustadas, altas y con un tacón bajo.
  explanation: >-
    La bota debe ir ajustada y cubrir el tobillo, con suela antideslizante y un pequeño tacón que
    asiente el pie en la estribera. Si es holgada, se sale en una caída; si la suela es lisa, resbala al
    apoyar el pie en el suelo.

- id: equipamiento-040
  section: Calzado
  text: Como norma general, ¿qué debe llevar obligatoriamente quien conduce una motocicleta por una autovía, fuera de poblado?
  options:
    - right: Casco, guantes de protección y calzado cerrado.
    - wrong: Casco, guantes y chaqueta con protecciones.
    - wrong: Casco; lo demás es aconsejable.
  explanation: >-
    En una vía interurbana se suman las tres obligaciones: casco homologado y abrochado, guantes de
    protección y calzado cerrado. El casco ya no es lo único exigido. La chaqueta con protecciones es
    muy recomendable, pero voluntaria.
  sources: [RGC art. 118.1]
  reform: true

- id: equipamiento-041
  section: Ropa y protecciones
  text: ¿Qué prenda protege mejor de la abrasión si el motorista se desliza por el asfalto?
  options:
    - wrong: Un conjunto de tela vaquera gruesa.
    - right: Un mono de cuero.
    - wrong: Un traje impermeable acolchado.
  explanation: >-
    El cuero es el material que más aguanta el roce, y un mono cubre todo el cuerpo sin subirse durante
    el arrastre. La tela vaquera corriente se rompe enseguida, y un impermeable aísla del agua, no del
    asfalto.

- id: equipamiento-042
  section: Ropa y protecciones
  text: Para circular en motocicleta, llevar chaqueta y pantalón con protecciones es...
  options:
    - wrong: obligatorio fuera de poblado.
    - wrong: innecesario en recorridos urbanos.
    - right: aconsejable en todos los trayectos.
  explanation: >-
    La norma no exige chaqueta ni pantalón de moto para circular por ninguna vía, pero conviene que
    conductor y pasajero los lleven siempre. También en ciudad y a poca velocidad una caída causa
    quemaduras y fracturas.
  sources: [RGC art. 118.1]

- id: equipamiento-043
  section: Ropa y protecciones
  text: ¿Conviene que la chaqueta de moto quede ajustada al cuerpo?
  options:
    - wrong: No; holgada amortigua mejor los golpes.
    - right: Sí, mientras permita moverse con libertad.
    - wrong: No, salvo para circular en invierno.
  explanation: >-
    Una chaqueta ajustada mantiene las protecciones sobre los hombros, los codos y la espalda en
    cualquier época del año. Si sobra tela, se hincha y aletea con el viento, cansa y deja que los
    protectores se desplacen en la caída.

- id: equipamiento-044
  section: Ropa y protecciones
  text: El casco, los guantes, las botas y el traje del motorista son elementos de seguridad...
  options:
    - wrong: activa, porque evitan el accidente.
    - right: pasiva, porque reducen las lesiones.
    - wrong: activa, porque amortiguan los golpes.
  explanation: >-
    La seguridad pasiva es la que limita los daños cuando el accidente ya se ha producido, y esa es la
    misión del equipamiento. La activa, como los frenos o los neumáticos, es la que ayuda a que el
    accidente no ocurra.

- id: equipamiento-045
  section: Ropa y protecciones
  text: ¿Para qué sirve un chaleco con airbag para motoristas?
  options:
    - right: Para amortiguar los golpes en el tórax y la espalda.
    - wrong: Para proteger la cabeza si el casco se sale.
    - wrong: Para evitar las quemaduras en brazos y piernas.
  explanation: >-
    El airbag se infla en una fracción de segundo y protege el tronco, sobre todo el pecho y la columna.
    Es un complemento aconsejable: no cubre la cabeza ni las extremidades, así que no sustituye al casco
    ni al traje.

- id: equipamiento-046
  section: Ropa y protecciones
  text: ¿Qué equipo se exige al aspirante en las pruebas prácticas del permiso A2, además de casco homologado y guantes?
  options:
    - wrong: Calzado cerrado y cualquier ropa de manga larga.
    - wrong: Botas y un mono de cuero de una sola pieza, con airbag.
    - right: Botas, y chaqueta y pantalón de moto con protecciones.
  explanation: >-
    En el examen práctico se pide más que para circular: chaqueta de moto con protecciones en espalda,
    hombros y codos, pantalón con rodilleras y botas que protejan el tobillo. No basta la ropa de calle,
    pero tampoco hace falta un mono ni un airbag.
  sources: [RGCond anexo VI.C.1]
  reform: true

- id: equipamiento-047
  section: Hacerse ver y chaleco reflectante
  text: Para que los demás conductores le vean antes, conviene que el casco y la ropa sean...
  options:
    - right: de colores claros o vivos, con reflectantes.
    - wrong: oscuros, para que contrasten con la luz del faro.
    - wrong: del mismo color que la motocicleta.
  explanation: >-
    La silueta de un motorista es estrecha y pasa inadvertida con facilidad. Los colores claros o vivos
    destacan de día, y los reflectantes devuelven de noche la luz de los faros. Los tonos oscuros se
    confunden con el asfalto.

- id: equipamiento-048
  section: Hacerse ver y chaleco reflectante
  text: Si viste ropa de alta visibilidad, ¿debe llevar además encendida de día la luz de cruce de la motocicleta?
  options:
    - right: Sí, en todo tipo de vías.
    - wrong: No; con esa ropa basta la luz de posición.
    - wrong: No, salvo que esté nublado.
  explanation: >-
    La ropa llamativa ayuda a ser visto, pero nunca sustituye al alumbrado. La motocicleta debe circular
    de día con la luz de cruce encendida por cualquier vía, haga el tiempo que haga y vista como vista
    su conductor.
  sources: [RGC art. 104.a]

- id: equipamiento-049
  section: Hacerse ver y chaleco reflectante
  text: Su motocicleta se avería de día, fuera de poblado, y usted se baja de ella en el arcén. ¿Debe ponerse el chaleco reflectante?
  options:
    - right: Sí, aunque haya buena visibilidad.
    - wrong: Sí, pero solo si llega a pisar la calzada.
    - wrong: No; las motocicletas están exentas.
  explanation: >-
    Desde el 1 de octubre de 2026, el conductor de una moto debe usar el chaleco de alta visibilidad
    cuando se baja y ocupa la calzada o el arcén de una vía interurbana, de día o de noche. Antes, las
    motocicletas quedaban fuera de esta obligación.
  sources: [RGC art. 118.4]
  reform: true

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
    - wrong: de noche, pero no de día.
    - right: siempre, en todo tipo de vías.
    - wrong: en carretera, pero no en ciudad.
  explanation: >-
    Quien desarrolla su actividad profesional circulando en moto debe llevar puesto el chaleco mientras
    circula, también en ciudad y a pleno día. Es una obligación nueva, distinta de la de ponérselo al
    bajarse en carretera.
  sources: [RGC art. 118.4]
  reform: true

- id: equipamiento-052
  section: Otros vehículos y exenciones
  text: Un motorista tiene un certificado médico que desaconseja el uso del casco. ¿Puede circular sin él?
  options:
    - wrong: Sí, si lleva consigo el certificado.
    - wrong: No, salvo en las vías urbanas.
    - right: No; esa exención se ha suprimido.
  explanation: >-
    La exención del casco por razones médicas desapareció el 1 de octubre de 2026, de modo que ningún
    certificado permite ir sin él, tampoco en ciudad. La que se mantiene es la del cinturón de
    seguridad.
  sources: [RGC art. 118.1.a, RGC art. 119.1.b, RGC art. 119.3]
  reform: true

- id: equipamiento-053
  section: Otros vehículos y exenciones
  text: Su motocicleta tiene estructura de autoprotección y cinturón, y así consta en la tarjeta de inspección técnica. ¿Qué está obligado a usar?
  options:
    - right: El cinturón, en todas las vías.
    - wrong: El casco y el cinturón, en todas las vías.
    - wrong: El cinturón en poblado y el casco fuera de él.
  explanation: >-
    Cuando la estructura y los cinturones constan en la tarjeta de inspección técnica, el casco deja de
    ser obligatorio. A cambio, hay que llevar el cinturón en todo tipo de vías, porque es lo que
    mantiene el cuerpo dentro de la estructura.
  sources: [RGC art. 118.1]

- id: equipamiento-054
  section: Otros vehículos y exenciones
  text: Quien está exento del casco porque su vehículo tiene estructura de autoprotección y cinturones, ¿lo está también de los guantes y del calzado cerrado?
  options:
    - right: Sí, de ambos, dentro y fuera de poblado.
    - wrong: No; la exención se limita al casco.
    - wrong: De los guantes sí, pero no del calzado cerrado.
  explanation: >-
    La exención abarca los tres elementos: casco, guantes de protección y calzado cerrado. Vale para el
    conductor y los pasajeros en cualquier vía, y todos ellos quedan obligados a usar el cinturón de
    seguridad.
  sources: [RGC art. 118.1]
  reform: true

- id: equipamiento-055
  section: Otros vehículos y exenciones
  text: Ha instalado en su escúter un techo y un cinturón que no figuran en la tarjeta de inspección técnica. ¿Puede circular sin casco?
  options:
    - right: No; para eso deben constar en la tarjeta.
    - wrong: Sí, si lleva el cinturón bien abrochado.
    - wrong: No, salvo que los haya montado un taller.
  explanation: >-
    La exención exige que el vehículo tenga estructura de autoprotección y cinturones y que así conste
    en su tarjeta de inspección técnica. Un techo añadido como accesorio no basta, lo monte quien lo
    monte, y el casco sigue siendo obligatorio.
  sources: [RGC art. 118.1]

- id: equipamiento-056
  section: Otros vehículos y exenciones
  text: Para circular fuera de poblado en un quad sin estructura de autoprotección, se exige llevar...
  options:
    - wrong: casco, pero no guantes ni calzado cerrado.
    - right: casco, guantes y calzado cerrado.
    - wrong: guantes y gafas, pero no casco.
  explanation: >-
    Los quads, los vehículos de tres ruedas y los cuadriciclos sin estructura ni cinturones siguen las
    mismas reglas que las motos: casco y calzado cerrado en todas las vías, y guantes en las
    interurbanas. Tener cuatro ruedas no evita salir despedido.
  sources: [RGC art. 118.1]
  reform: true
